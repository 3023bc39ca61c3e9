import type { Firestore, Timestamp } from 'firebase-admin/firestore';

import type { AdminActionName, AdminTargetType } from '../../../domain/contract/admin';
import type { AccountStatus } from '../../../domain/model/user';
import { getCollection } from '../core/firestore';

/** `adminActions/{actionId}`. Rows are only added. They hold ids, and names are joined on read. */
export interface AdminActionDocument {
  id: string;
  /** Null for the operator's role script. */
  adminId: string | null;
  action: AdminActionName;
  targetType: AdminTargetType;
  targetId: string;
  /** The member whom the target belongs to. */
  subjectId: string;
  note: string;
  createdAt: Timestamp;
}

/** `suspensions/{uid}`. It keeps a restoration from approving a profile that nobody reviewed. */
interface SuspensionDocument {
  previousStatus: AccountStatus;
}

export const getAdminActions = (db: Firestore) =>
  getCollection<AdminActionDocument>(db, 'adminActions');

export const getSuspensions = (db: Firestore) =>
  getCollection<SuspensionDocument>(db, 'suspensions');
