export { findCity } from './lookup';
export { findNearestCity } from './nearest';
export { searchCities } from './search';
