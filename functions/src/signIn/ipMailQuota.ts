import { millisecondsInHour } from 'date-fns/constants';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { EpochMs } from '../../../domain/contract/views';
import type { ServerContext } from '../core/context';
import { getCollection, readDocument } from '../core/firestore';
import { computeKeyedHash } from '../core/hashing';
import { appendMailTime } from './signInLimits';

/** `ipMailUsage/{hash of the IP address}`, deleted by a TTL policy on `expiresAt`. */
interface IpMailUsageDocument {
  mailTimes: EpochMs[];
  expiresAt: Timestamp;
}

/** Reads and then writes, so call it after the transaction's other reads. */
export async function consumeIpMailQuota(
  server: ServerContext,
  transaction: Transaction,
  ipAddress: string,
): Promise<void> {
  const now = server.now.toMillis();
  const collection = getCollection<IpMailUsageDocument>(server.db, 'ipMailUsage');
  const reference = collection.doc(computeKeyedHash(server, 'ip', ipAddress));
  const usage = await readDocument(reference, transaction);

  transaction.set(reference, {
    mailTimes: appendMailTime(usage?.mailTimes ?? [], now, server.settings.mailsPerHourPerIp),
    expiresAt: Timestamp.fromMillis(now + millisecondsInHour),
  });
}
