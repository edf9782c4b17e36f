import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import type { LocalizedNames } from '@/domain/datedEntry';
import type { HolidayCountry } from '@/domain/holidayRegion';

const OUTPUT_PATH = path.resolve(__dirname, '../assets/data/holidayRegions.json');

/** Nager.Date has one name per subdivision, in no consistent language. These replace it. */
const SUBDIVISION_NAMES: Record<string, Partial<LocalizedNames>> = {
  'AT-2': { en: 'Carinthia' },
  'AT-3': { en: 'Lower Austria' },
  'AT-4': { en: 'Upper Austria' },
  'AT-6': { en: 'Styria' },
  'AT-7': { en: 'Tyrol' },
  'AT-9': { en: 'Vienna' },
  'BA-BIH': { de: 'Föderation Bosnien und Herzegowina' },
  'BA-SRP': { en: 'Republika Srpska', de: 'Republika Srpska' },
  'CA-NL': { de: 'Neufundland und Labrador' },
  'CA-NT': { de: 'Nordwest-Territorien' },
  'CH-FR': { en: 'Fribourg' },
  'CH-GE': { en: 'Geneva' },
  'CH-LU': { en: 'Lucerne' },
  'CH-NE': { en: 'Neuchâtel' },
  'CH-TI': { en: 'Ticino' },
  'CH-VD': { en: 'Vaud' },
  'CH-VS': { en: 'Valais' },
  'CH-ZH': { en: 'Zurich' },
  'DE-BY': { en: 'Bavaria' },
  'DE-HE': { en: 'Hesse' },
  'DE-NI': { en: 'Lower Saxony' },
  'DE-NW': { en: 'North Rhine-Westphalia' },
  'DE-RP': { en: 'Rhineland-Palatinate' },
  'DE-SN': { en: 'Saxony' },
  'DE-ST': { en: 'Saxony-Anhalt' },
  'DE-TH': { en: 'Thuringia' },
  'ES-AN': { de: 'Andalusien' },
  'ES-AR': { de: 'Aragonien' },
  'ES-AS': { en: 'Asturias', de: 'Asturien' },
  'ES-CB': { de: 'Kantabrien' },
  'ES-CL': { de: 'Kastilien und León' },
  'ES-CM': { de: 'Kastilien-La Mancha' },
  'ES-CN': { de: 'Kanarische Inseln' },
  'ES-CT': { de: 'Katalonien' },
  'ES-GA': { de: 'Galicien' },
  'ES-IB': { de: 'Balearen' },
  'ES-MC': { en: 'Murcia', de: 'Murcia' },
  'ES-MD': { en: 'Madrid', de: 'Madrid' },
  'ES-NC': { en: 'Navarre', de: 'Navarra' },
  'ES-PV': { de: 'Baskenland' },
  'ES-VC': { de: 'Valencia' },
  'GB-NIR': { de: 'Nordirland' },
  'GB-SCT': { de: 'Schottland' },
  'IT-21': { en: 'Piedmont', de: 'Piemont' },
  'IT-23': { en: 'Aosta Valley', de: 'Aostatal' },
  'IT-25': { en: 'Lombardy', de: 'Lombardei' },
  'IT-32': { en: 'Trentino-South Tyrol', de: 'Trentino-Südtirol' },
  'IT-34': { de: 'Venetien' },
  'IT-36': { de: 'Friaul-Julisch Venetien' },
  'IT-42': { de: 'Ligurien' },
  'IT-52': { en: 'Tuscany', de: 'Toskana' },
  'IT-55': { de: 'Umbrien' },
  'IT-57': { de: 'Marken' },
  'IT-62': { de: 'Latium' },
  'IT-65': { de: 'Abruzzen' },
  'IT-72': { de: 'Kampanien' },
  'IT-75': { en: 'Apulia', de: 'Apulien' },
  'IT-77': { de: 'Basilikata' },
  'IT-78': { de: 'Kalabrien' },
  'IT-82': { en: 'Sicily', de: 'Sizilien' },
  'IT-88': { en: 'Sardinia', de: 'Sardinien' },
  'PT-11': { en: 'Lisbon' },
  'PT-20': { en: 'Azores' },
  'SH-AC': { en: 'Ascension', de: 'Ascension' },
  'SH-HL': { de: 'St. Helena' },
};

const countrySchema = v.pipe(
  v.object({
    countryCode: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
    subdivisions: v.array(v.object({ code: v.string(), name: v.pipe(v.string(), v.nonEmpty()) })),
  }),
  v.check(
    ({ countryCode, subdivisions }) =>
      subdivisions.every(({ code }) => code.startsWith(`${countryCode}-`)),
    ({ input }) => `Expected every subdivision code to start with "${input.countryCode}-"`,
  ),
);
const inputSchema = v.pipe(v.string(), v.parseJson(), v.array(countrySchema), v.nonEmpty());

function getCountryName(countryCode: string, language: keyof LocalizedNames): string {
  // The long German name of Hong Kong starts with its legal status, and would be sorted under that.
  const style = countryCode === 'HK' ? 'short' : 'long';
  const displayNames = new Intl.DisplayNames(language, { type: 'region', style, fallback: 'none' });
  const name = displayNames.of(countryCode);
  if (!name) throw new Error(`CLDR has no "${language}" name for countryCode "${countryCode}"`);
  return name;
}

function readCountries(inputPath: string): HolidayCountry[] {
  const input = v.safeParse(inputSchema, readFileSync(inputPath, 'utf8'));
  if (!input.success)
    throw new Error(`Invalid input "${inputPath}":\n${v.summarize(input.issues)}`);
  return input.output.map(({ countryCode, subdivisions }) => ({
    code: countryCode,
    names: { en: getCountryName(countryCode, 'en'), de: getCountryName(countryCode, 'de') },
    subdivisions: subdivisions.map(({ code, name }) => ({
      code,
      names: { en: name, de: name, ...SUBDIVISION_NAMES[code] },
    })),
  }));
}

const inputPath = process.argv[2];
if (!inputPath) {
  console.error('Usage: npm run generate:holiday-regions -- <countries.json>');
  process.exit(2);
}
const countries = readCountries(inputPath);
const lines = countries.map((country) => JSON.stringify(country));
writeFileSync(OUTPUT_PATH, `[\n${lines.join(',\n')}\n]\n`);
console.log(`Wrote ${countries.length} countries to ${OUTPUT_PATH}`);
