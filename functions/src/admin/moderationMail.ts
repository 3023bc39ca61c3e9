import { error as logError } from 'firebase-functions/logger';

import { RETENTION_DAYS } from '../../../domain/limits';
import type { UserDocument } from '../../../domain/model/user';
import type { ServerContext } from '../core/context';
import { translate } from '../locales/translate';

type MailKind =
  | 'profileApproved'
  | 'profileRejected'
  | 'idVerified'
  | 'idRejected'
  | 'suspended'
  | 'restored'
  | 'supportAnswer';

/** `adminText` becomes its own paragraph, so the translator never interprets it. */
export function sendModerationMail(
  { mail, settings }: ServerContext,
  { email, profile }: UserDocument,
  kind: MailKind,
  adminText = '',
): Promise<void> {
  const paragraphs = [
    profile
      ? translate('moderationMail.greeting', { name: profile.displayName })
      : translate('moderationMail.greetingWithoutName'),
    translate(`moderationMail.${kind}.body`, { retentionDays: RETENTION_DAYS }),
    adminText,
    translate('moderationMail.signature', { contactEmail: settings.contactEmail }),
  ];
  const subject = translate(`moderationMail.${kind}.subject`);
  return mail.send(email, subject, paragraphs.filter(Boolean).join('\n\n'));
}

/** The app shows the same news, so a failure is logged and not thrown. */
export async function sendNotice(
  server: ServerContext,
  user: UserDocument,
  kind: MailKind,
  adminText?: string,
): Promise<void> {
  try {
    await sendModerationMail(server, user, kind, adminText);
  } catch (error) {
    logError(`Mail of kind "${kind}" to user ${user.id} failed`, error);
  }
}
