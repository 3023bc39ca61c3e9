import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildCatalog } from './catalog';
import { buildColumns } from './columns';
import { readPlaces, readRecentLocations } from './geoNames';
import { buildRegionTable } from './regions';
import { buildSearchKeys } from './searchKeys';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../domain/cities/data');

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(value)}\n`);
}

const cities = buildCatalog(readPlaces(), readRecentLocations());
const regionTable = buildRegionTable(cities);
const columns = buildColumns(cities, regionTable);
const searchKeys = buildSearchKeys(cities, regionTable);
writeJson('cities.json', columns);
writeJson('searchKeys.json', searchKeys);
console.log(`Wrote ${cities.length} cities to ${OUTPUT_DIRECTORY}`);
