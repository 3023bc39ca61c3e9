import { buildPairId } from '../../../domain/pairs';
import { getConversations } from '../../../functions/src/chat/collections';
import { getConnections } from '../../../functions/src/connections/collections';
import { readDocument } from '../../../functions/src/core/firestore';
import { createMember } from '../support/testServer';

export function createMembers(server, count) {
  return Promise.all(Array.from({ length: count }, () => createMember(server)));
}

export function sendAction(actor, action, partner, note?) {
  return actor.call('updateConnection', { memberId: partner.id, action, note });
}

export async function connectMembers(requester, addressee) {
  await sendAction(requester, 'request', addressee);
  await sendAction(addressee, 'accept', requester);
}

export function setBlocked(actor, partner, blocked) {
  return actor.call('setBlocked', { memberId: partner.id, blocked });
}

/** The token defaults to the member's id, so that a recorded push names its recipient. */
export function registerDevice(member, token = member.id) {
  return member.call('registerDevice', { token, platform: 'android' });
}

export function getPushesTo(server, member) {
  return server.sentPushes.filter(({ tokens }) => tokens.includes(member.id));
}

export function readConnection(server, first, second) {
  return readDocument(getConnections(server.db).doc(buildPairId(first.id, second.id)));
}

export function readConversation(server, first, second) {
  return readDocument(getConversations(server.db).doc(buildPairId(first.id, second.id)));
}
