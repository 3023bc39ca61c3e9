import type { Auth } from 'firebase-admin/auth';
import type { Firestore, Timestamp } from 'firebase-admin/firestore';

import type { Member, UserDocument } from '../../../domain/model/user';
import type { MailService, MediaRemover, PushSender } from './services';

export interface ServerSettings {
  /** The HMAC key for sign-in codes and e-mail addresses. */
  hashKey: string;
  mailsPerHourPerIp: number;
  /** The prefix that turns a link path into a URL that opens the app, such as `wayfellow://`. */
  appLinkBase: string;
  appStoreUrl?: string;
  playStoreUrl?: string;
  contactEmail: string;
}

/** What an entry point hands to `createFunctions`. */
export interface ServerDependencies {
  mail: MailService;
  push?: PushSender;
  media?: MediaRemover;
  settings: ServerSettings;
}

export interface ServerContext extends ServerDependencies {
  db: Firestore;
  auth: Auth;
  /** The time of the request. Handlers read no other clock, so tests can set it. */
  now: Timestamp;
}

/** The context of an operation with `allowsUnapproved`. */
export interface AccountContext extends ServerContext {
  caller: UserDocument;
  /** The members whom the caller blocked or was blocked by. */
  blockedIds: ReadonlySet<string>;
}

/** The context of an operation whose caller is an approved member or an admin. */
export interface MemberContext extends AccountContext {
  caller: Member;
}
