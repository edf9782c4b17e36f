import { writeFileSync } from 'node:fs';

import { readCountrySources } from './schoolHolidays/sourceFiles';
import { buildTable, serializeTable } from './schoolHolidays/table';

const OUTPUT_PATH = 'assets/data/schoolHolidays.json';

const [sourceDirectory] = process.argv.slice(2);
if (!sourceDirectory) {
  throw new Error('Usage: npm run generate:school-holidays -- <openholidaysapi.data/src>');
}

const table = buildTable(readCountrySources(sourceDirectory));
writeFileSync(OUTPUT_PATH, serializeTable(table));
console.log(`${OUTPUT_PATH}: ${table.regions.length} regions, ${table.holidays.length} periods`);
