import { randomInt } from 'node:crypto';

import { test, type Page } from '@playwright/test';

import type { Actor } from '../../../dev/seed/actors';
import { createMember } from '../../../dev/seed/factories';
import { buildCommentInput, buildPostInput } from '../../../dev/seed/wallFactories';
import { cityIds, getCity } from '../../../domain/cities/cityList';
import type { Input } from '../../../domain/contract';
import type { ServerContext } from '../../../functions/src/core/context';
import { getPosts } from '../../../functions/src/wall/collections';

/** The feed is shared by all tests, so each filters it by a city that no other test posts about. */
async function findUnusedCity(server: ServerContext) {
  const { parallelIndex, config } = test.info();
  const citiesPerWorker = Math.floor(cityIds.length / config.workers);
  while (true) {
    // Each worker draws from its own indexes, so parallel tests cannot choose the same city.
    const city = getCity(randomInt(citiesPerWorker) * config.workers + parallelIndex);
    const posts = await getPosts(server.db).where('city.id', '==', city.id).limit(1).get();
    if (posts.empty) return city;
  }
}

/** Creates Mateo, who posts about `city`, and Hanna, who lives there. */
export async function createWall(server: ServerContext) {
  const city = await findUnusedCity(server);
  const [author, reader] = await Promise.all([
    createMember(server, { profile: { displayName: 'Mateo' } }),
    createMember(server, { profile: { displayName: 'Hanna', homeCityId: city.id } }),
  ]);

  async function createPost(overrides: Partial<Input<'createPost'>> = {}, member: Actor = author) {
    const { post } = await member.call(
      'createPost',
      buildPostInput({ cityId: city.id, ...overrides }),
    );
    return post;
  }

  return { city, author, reader, createPost };
}

export async function createComment(
  member: Actor,
  postId: string,
  text: string,
  replyToId?: string,
) {
  const { comment } = await member.call(
    'createComment',
    buildCommentInput(postId, { text, replyToId }),
  );
  return comment;
}

/** Locates the post or the comment that contains `text`. */
export function getArticle(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text });
}

export function selectMyCities(page: Page) {
  return page.getByRole('checkbox', { name: 'My cities' }).click();
}
