import type { Firestore } from 'firebase-admin/firestore';

import type { TripDocument } from '../../../domain/model/trip';
import { getCollection } from '../core/firestore';

export const getTrips = (db: Firestore) => getCollection<TripDocument>(db, 'trips');
