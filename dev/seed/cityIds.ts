/** GeoNames ids. */
export const CITY_IDS = {
  bangkok: '1609350',
  barcelona: '3128760',
  berlin: '2950159',
  lisbon: '2267057',
  london: '2643743',
  marrakesh: '2542997',
  mexicoCity: '3530597',
  porto: '2735943',
  tokyo: '1850147',
} as const;
