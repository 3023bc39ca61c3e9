import { randomUUID } from 'node:crypto';

import { buildCommentInput, buildPostInput } from '../../../dev/seed/wallFactories';
import { buildPairId } from '../../../domain/pairs';
import { getAdminActions } from '../../../functions/src/admin/collections';
import { getMessages } from '../../../functions/src/chat/collections';
import { handleMessageCreated } from '../../../functions/src/chat/handleMessageCreated';
import { readQuery } from '../../../functions/src/core/firestore';
import { createMember, createTestServer, storeMedia } from './testServer';

export function createNamedMember(server, displayName, options = {}) {
  return createMember(server, { ...options, profile: { displayName, ...options.profile } });
}

/** Returns a new server with the admin Robin and the member Mia, who takes `memberOptions`. */
export async function createModerationFixture(memberOptions = {}) {
  const server = createTestServer();
  const [admin, member] = await Promise.all([
    createNamedMember(server, 'Robin', { role: 'admin' }),
    createNamedMember(server, 'Mia', memberOptions),
  ]);
  return { server, admin, member };
}

export function readAuditRows(server) {
  return readQuery(getAdminActions(server.db));
}

export async function listItems(actor, operation, input = {}) {
  return (await actor.call(operation, input)).items;
}

/** Calls an admin operation on the member's current revision. */
export async function decideOnMember(admin, operation, member, input = {}) {
  const { revision } = await admin.call('getMember', { memberId: member.id });
  return admin.call(operation, { memberId: member.id, revision, note: '', ...input });
}

export async function submitIdCheck(server, member, overrides = {}) {
  const input = {
    idCheckId: randomUUID(),
    docKey: storeMedia(server, 'id', member.id),
    selfieKey: storeMedia(server, 'id', member.id),
    ...overrides,
  };
  await member.call('submitIdCheck', input);
  return input;
}

export async function createReport(reporter, target, overrides = {}) {
  const input = { reportId: randomUUID(), target, reason: 'spam', note: '', ...overrides };
  await reporter.call('createReport', input);
  return input.reportId;
}

export function reportMember(reporter, member, overrides = {}) {
  return createReport(reporter, { type: 'user', memberId: member.id }, overrides);
}

export function resolveReport(admin, reportId, resolution) {
  return admin.call('resolveReport', { reportId, resolution, note: '' });
}

export async function createFeedback(member, overrides = {}) {
  const input = { feedbackId: randomUUID(), kind: 'support', text: 'Help, please.', ...overrides };
  await member.call('createFeedback', input);
  return input.feedbackId;
}

// These three return the content as a report target.

export async function createPost(author, overrides = {}) {
  const input = buildPostInput(overrides);
  await author.call('createPost', input);
  return { type: 'post', postId: input.postId };
}

export async function createComment(author, { postId }, overrides = {}) {
  const input = buildCommentInput(postId, overrides);
  await author.call('createComment', input);
  return { type: 'comment', postId, commentId: input.commentId };
}

export async function createMessage(server, sender, recipient, overrides = {}) {
  const conversationId = buildPairId(sender.id, recipient.id);
  const messageId = randomUUID();
  const content = { body: 'Hello!', imageKey: null, postId: null, ...overrides };
  await getMessages(server.db, conversationId)
    .doc(messageId)
    .create({ ...content, senderId: sender.id, sentAt: server.now });
  await handleMessageCreated(server, { conversationId, messageId });
  return { type: 'message', memberId: sender.id, messageId };
}
