import type { Community, Handle } from './community';

type SeedRequest = [requester: Handle, addressee: Handle, hoursAgo: number, note?: string];

/** All but the last are over a week old, so that seeded messages can follow them. */
const ACCEPTED_REQUESTS: SeedRequest[] = [
  ['maya', 'ximena', 92 * 24],
  ['hanna', 'mateo', 20 * 24],
  ['yuna', 'ines', 16 * 24],
  ['maya', 'ines', 14 * 24],
  ['mateo', 'rui', 12 * 24],
  ['priya', 'maya', 10 * 24],
  ['maya', 'rui', 9 * 24],
  ['yuna', 'maya', 8 * 24],
  ['maya', 'sam', 7],
];

const PENDING_REQUESTS: SeedRequest[] = [
  ['maya', 'marco', 70, 'Is one of the seats to Gerês still free? I bring snacks.'],
  ['lucia', 'maya', 50],
  ['jonas', 'hanna', 30, 'That coast walk sounds great. Room for one more?'],
  ['maya', 'mateo', 26],
  ['jordan', 'maya', 20, "I'm in Toronto next week. Which market would you take a visitor to?"],
  ['thabo', 'maya', 3, "Our routes cross twice! I'd love to join your Atlas day hike."],
];

export async function seedConnections(community: Community): Promise<void> {
  const { members } = community;

  async function sendRequest([requester, addressee, hoursAgo, note]: SeedRequest): Promise<void> {
    community.setHoursAgo(hoursAgo);
    const memberId = members[addressee].id;
    await members[requester].call('updateConnection', { memberId, action: 'request', note });
  }

  for (const request of ACCEPTED_REQUESTS) {
    const [requester, addressee] = request;
    await sendRequest(request);
    const memberId = members[requester].id;
    await members[addressee].call('updateConnection', { memberId, action: 'accept' });
  }
  for (const request of PENDING_REQUESTS) await sendRequest(request);
}
