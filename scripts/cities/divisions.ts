/** Cities whose boroughs GeoNames records as cities, with the divisions that hold the boroughs. */
export const METROPOLISES = [
  {
    name: 'New York City',
    adminPaths: ['US.NY.005', 'US.NY.047', 'US.NY.061', 'US.NY.081', 'US.NY.085'],
    radiusKm: 40,
  },
  { name: 'London', adminPaths: ['GB.ENG.GLA'], radiusKm: 40 },
  { name: 'Tokyo', adminPaths: ['JP.40'], radiusKm: 20 },
  { name: 'Bangkok', adminPaths: ['TH.40'], radiusKm: 45 },
  { name: 'Istanbul', adminPaths: ['TR.34'], radiusKm: 40 },
  { name: 'Mexico City', adminPaths: ['MX.09'], radiusKm: 40 },
  { name: 'Moscow', adminPaths: ['RU.48'], radiusKm: 40 },
  { name: 'Singapore', adminPaths: ['SG'], radiusKm: 40 },
  { name: 'Hong Kong', adminPaths: ['HK'], radiusKm: 40 },
];

/** The level that is a municipality. Elsewhere a shared code can mean a county of separate towns. */
export const MUNICIPALITY_LEVELS = [
  { level: 2, countryCodes: ['BR', 'CO', 'DK', 'JP', 'MX', 'NL', 'NO', 'NZ', 'PT', 'RO', 'SE'] },
  { level: 3, countryCodes: ['AT', 'CA', 'CH', 'ES', 'FI', 'GR', 'IT', 'PH', 'PL', 'US', 'ZA'] },
  { level: 4, countryCodes: ['BE', 'DE', 'FR'] },
];
