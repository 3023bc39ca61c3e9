import type { TripView } from '../../../domain/contract/trips';

export const LISBON = { id: '2267057', name: 'Lisbon', country: 'Portugal' };
export const PORTO = { id: '2735943', name: 'Porto', country: 'Portugal' };

export function buildTripView(overrides: Partial<TripView> = {}): TripView {
  return {
    id: 'lisbon',
    city: LISBON,
    startDate: '2020-06-10',
    endDate: '2020-06-20',
    type: 'solo',
    seekingCompanions: false,
    audience: 'everyone',
    notes: '',
    ...overrides,
  };
}
