import type { MessageDocument } from '../../domain/model/chat';
import { buildPairId } from '../../domain/pairs';
import { getReceipts } from '../../functions/src/chat/collections';
import type { Actor } from './actors';
import { insertMessages } from './chatFactories';
import { TRANSCRIPTS, type SeedMessage, type SeedTranscript } from './chatTranscripts';
import type { Community } from './community';

/** Call it after the connections and the wall are seeded. */
export async function seedChats(community: Community): Promise<void> {
  for (const transcript of TRANSCRIPTS) await seedConversation(community, transcript);
}

async function seedConversation(community: Community, transcript: SeedTranscript): Promise<void> {
  const { server, members } = community;
  const memberIds = [members.maya.id, members[transcript.partner].id] as const;
  const conversationId = buildPairId(...memberIds);

  const messages: MessageDocument[] = [];
  for (const message of transcript.messages) messages.push(await buildMessage(community, message));
  await insertMessages(server, conversationId, messages);

  const receipt = {
    deliveredUpTo: messages.at(-1)?.sentAt,
    seenUpTo: messages.at(-1 - transcript.unseenCount)?.sentAt,
  };
  for (const memberId of memberIds) {
    await getReceipts(server.db, conversationId)
      .doc(memberId)
      .set({ ...receipt, seenAt: receipt.seenUpTo });
  }
}

async function buildMessage(
  community: Community,
  [handle, hoursAgo, body, { scene, newestPostBy } = {}]: SeedMessage,
): Promise<MessageDocument> {
  const sender = community.members[handle];
  community.setHoursAgo(hoursAgo);
  return {
    senderId: sender.id,
    sentAt: community.server.now,
    body,
    imageKey: scene ? await community.storeLandscape('chat', sender, scene) : null,
    postId: newestPostBy ? await findNewestPostId(community.members[newestPostBy]) : null,
  };
}

async function findNewestPostId(author: Actor): Promise<string> {
  const { items } = await author.call('listMemberPosts', { memberId: author.id });
  if (!items[0]) throw new Error(`Seed member ${author.id} has no post to share`);
  return items[0].id;
}
