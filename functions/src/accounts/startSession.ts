import type { Output, ParsedInput } from '../../../domain/contract';
import type { AccountContext } from '../core/context';
import { getUsers } from '../members/collections';

/** An unknown `timeZone` is ignored, because the app needs the capabilities in any case. */
export async function startSession(
  { db, caller, media, push }: AccountContext,
  { timeZone }: ParsedInput<'startSession'>,
): Promise<Output<'startSession'>> {
  if (timeZone !== caller.timeZone && isValidTimeZone(timeZone)) {
    // `updateUser` would increment `revision` and invalidate an admin's review in progress.
    await getUsers(db).doc(caller.id).update({ timeZone });
  }
  return { hasMedia: media !== undefined, hasPush: push !== undefined };
}

function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}
