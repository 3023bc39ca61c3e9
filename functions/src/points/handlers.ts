import type { pointsContract } from '../../../domain/contract/points';
import type { Handlers } from '../core/handlers';
import { getPointTotals } from './getPointTotals';
import { listPointEntries } from './listPointEntries';

export const pointsHandlers: Handlers<typeof pointsContract> = { getPointTotals, listPointEntries };
