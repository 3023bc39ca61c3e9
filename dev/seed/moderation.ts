import type { ReportTarget } from '../../domain/contract/safety';
import type { FeedbackKind, ReportReason } from '../../domain/vocabulary';
import { PEOPLE, type Community, type Handle } from './community';
import { renderPortrait } from './pictures/portraits';
import { renderSpecimenCard } from './pictures/specimenCard';
import { buildPostInput } from './wallFactories';

type SeedFeedback = [
  author: Handle,
  hoursAgo: number,
  kind: FeedbackKind,
  text: string,
  answer?: string,
];

const FEEDBACK: SeedFeedback[] = [
  [
    'maya',
    240,
    'support',
    'Who can see a trip that I mark for verified members?',
    'Only members with the blue shield, even among your connections.',
  ],
  ['margaret', 28, 'support', 'I mistyped the year of my birth when I signed up. Can you fix it?'],
  ['tomasz', 6, 'idea', 'It would be handy to copy a past trip and only change the dates.'],
];

/** Leaves work in every queue of the admin console. */
export async function seedModeration(community: Community): Promise<void> {
  await seedIdCheck(community, 'jonas');
  await seedReports(community);
  await seedFeedback(community);
}

async function seedIdCheck(community: Community, handle: Handle): Promise<void> {
  const member = community.members[handle];
  const { profile } = await community.members.robin.call('getMember', { memberId: member.id });
  if (!profile) throw new Error(`Seed member "${handle}" has no profile`);
  const portrait = await renderPortrait(handle, PEOPLE[handle].appearance);
  const { displayName: name, birthDate } = profile;
  const card = await renderSpecimenCard({ name, birthDate, portrait });

  community.setHoursAgo(9);
  await member.call('submitIdCheck', {
    idCheckId: `id-check-${handle}`,
    docKey: await community.storeJpeg('id', member, card),
    selfieKey: await community.storeJpeg('id', member, portrait),
  });
}

async function seedReports(community: Community): Promise<void> {
  const { members } = community;
  const author = members.gabriel;

  function createReport(
    reporter: Handle,
    target: ReportTarget,
    reason: ReportReason,
    note: string,
  ) {
    const reportId = `report-by-${reporter}`;
    return members[reporter].call('createReport', { reportId, target, reason, note });
  }

  // The author deletes the post, so the wall stays free of spam and the report shows its copy.
  community.setHoursAgo(21);
  const post = buildPostInput({
    text: 'Half-price surf camp, this week only! Send me a deposit today and I will hold your spot.',
  });
  await author.call('createPost', post);
  community.setHoursAgo(20);
  await createReport(
    'femke',
    { type: 'post', postId: post.postId },
    'spam',
    'Asks for money up front.',
  );
  await author.call('deletePost', { postId: post.postId });

  community.setHoursAgo(5);
  const note = 'Are you single? Dinner for two is on me.';
  await author.call('updateConnection', { memberId: members.chloe.id, action: 'request', note });
  community.setHoursAgo(4);
  await createReport('chloe', { type: 'user', memberId: author.id }, 'dating_solicitation', '');
}

async function seedFeedback(community: Community): Promise<void> {
  const { members } = community;
  for (const [author, hoursAgo, kind, text, answer] of FEEDBACK) {
    const feedbackId = `feedback-by-${author}`;
    community.setHoursAgo(hoursAgo);
    await members[author].call('createFeedback', { feedbackId, kind, text });
    if (answer) await members.robin.call('closeFeedback', { feedbackId, answer, note: '' });
  }
}
