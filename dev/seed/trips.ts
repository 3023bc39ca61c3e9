import type { TripAudience, TripType } from '../../domain/vocabulary';
import { CITY_IDS, type CityName } from './cityIds';
import type { Community, Handle } from './community';

/** `firstDay` and `lastDay` count from today. A trip with notes is looking for companions. */
type SeedTrip = [
  author: Handle,
  city: CityName,
  firstDay: number,
  lastDay: number,
  type: TripType,
  notes?: string,
  audience?: TripAudience,
];

const TRIPS: SeedTrip[] = [
  ['maya', 'mexicoCity', -90, -80, 'solo'],
  ['maya', 'london', -45, -41, 'work'],
  ['maya', 'lisbon', 12, 19, 'solo', 'A day in Sintra and as many viewpoints as possible.'],
  ['maya', 'porto', 20, 24, 'backpacking', '', 'verified'],
  ['maya', 'marrakesh', 88, 95, 'group', 'Looking for two more for an Atlas day hike.'],

  ['hanna', 'lisbon', 10, 17, 'solo', 'I want to walk the coast from Cascais to Guincho.'],
  ['mateo', 'lisbon', 16, 20, 'backpacking', 'Dawn surf at Caparica, if anyone is awake.'],
  ['yuna', 'lisbon', 13, 20, 'solo', 'Sketching the tile museum. Company welcome.'],
  ['amara', 'lisbon', -3, 27, 'work', 'Free most evenings for live music.'],
  ['jonas', 'lisbon', 18, 23, 'backpacking'],
  ['sam', 'lisbon', 9, 14, 'solo', 'Hunting for small fado houses.'],
  ['noor', 'lisbon', 14, 18, 'work', 'Dinner company, please.', 'verifiedSameGender'],
  ['tomasz', 'lisbon', 15, 21, 'family'],
  ['lucia', 'lisbon', 5, 13, 'backpacking', 'Portuguese practice over coffee?'],
  ['margaret', 'lisbon', 11, 16, 'solo', 'Bookshops and Belém, at an easy pace.', 'verified'],
  ['chloe', 'lisbon', 19, 26, 'solo', 'Comparing every pastel de nata in town.'],
  ['gabriel', 'lisbon', 22, 50, 'work'],
  ['alexandria', 'lisbon', 8, 15, 'solo'],
  ['femke', 'lisbon', 24, 28, 'work'],

  ['mateo', 'porto', 20, 27, 'backpacking', 'Matosinhos has waves and grilled fish.'],
  ['yuna', 'porto', 20, 23, 'solo'],
  ['hanna', 'porto', 22, 26, 'solo', 'Douro valley by train, out and back in a day.'],
  ['marco', 'porto', 18, 25, 'group', 'Two free seats in the van to Gerês.'],
  ['thabo', 'porto', 23, 30, 'backpacking', 'Starting the coastal Camino from here.'],
  ['alexandria', 'porto', 16, 21, 'solo'],

  ['hanna', 'marrakesh', 92, 99, 'solo'],
  ['priya', 'marrakesh', 85, 93, 'solo', 'Booked a tagine class and would love a partner.'],
  ['thabo', 'marrakesh', 89, 100, 'backpacking', 'Toubkal, weather permitting.'],
  ['wanjiru', 'marrakesh', 80, 110, 'work'],

  ['oliver', 'toronto', 3, 7, 'work', 'Free after six for dinner anywhere but the hotel.'],
  ['jordan', 'toronto', 2, 9, 'solo', 'Recording streetcars and markets.'],
  ['aiko', 'toronto', 26, 34, 'solo', 'First time in Canada. Can anyone teach me to skate?'],

  ['linh', 'bangkok', 4, 14, 'backpacking', 'Night markets, cheaply.'],
  ['aroha', 'bangkok', 8, 12, 'backpacking', 'A few days before I head south to dive.'],
  ['kenji', 'bangkok', 10, 13, 'work'],
  ['sam', 'tokyo', 40, 54, 'solo', 'Listening bars and tiny live houses.'],
  ['felix', 'tokyo', 45, 60, 'solo'],
  ['femke', 'tokyo', 48, 55, 'work', 'Anyone for a bike tour on Sunday?'],
  ['emre', 'barcelona', 6, 11, 'group', 'Three friends looking for a fourth for backgammon.'],
  ['jonas', 'barcelona', 7, 16, 'backpacking', 'I need a belay partner.'],
  ['lucia', 'mexicoCity', 30, 42, 'group', 'Teotihuacán early, before the heat.'],
  ['jordan', 'mexicoCity', 33, 39, 'solo'],
  ['ines', 'berlin', 28, 32, 'family'],
];

export async function seedTrips(community: Community): Promise<void> {
  // Earlier than every `firstDay`, because a trip cannot be created after it has started.
  community.setHoursAgo(100 * 24);

  for (const [index, trip] of TRIPS.entries()) {
    const [author, city, firstDay, lastDay, type, notes = '', audience = 'everyone'] = trip;
    await community.members[author].call('saveTrip', {
      tripId: `seed-trip-${index}`,
      cityId: CITY_IDS[city],
      startDate: community.getDayFromToday(firstDay),
      endDate: community.getDayFromToday(lastDay),
      type,
      seekingCompanions: notes !== '',
      audience,
      notes,
    });
  }
}
