import { getField, type SourceRow } from './sourceFiles';

type Correction = Record<string, [wrongValue: string, correctValue: string]>;

const VOCATIONAL_SCHOOLS_ONLY: Correction = { Groups: ['MV-ABS,MV-BBS', 'MV-BBS'] };

/** Column changes by row id. Each is proposed in the named pull request to the source repository. */
const CORRECTIONS: Partial<Record<string, Correction>> = {
  // DE-MV, four days in November 2026 and 2027: pull request 189.
  '45efb86d-5b0b-4f35-8684-a787a04043cb': VOCATIONAL_SCHOOLS_ONLY,
  '76af2a1e-ee5d-4e1e-b8e3-64034b07bc95': VOCATIONAL_SCHOOLS_ONLY,
  '19332be1-0020-4e23-95de-27b1b8b849db': VOCATIONAL_SCHOOLS_ONLY,
  'bd056361-d360-44d7-8240-2492920b414d': VOCATIONAL_SCHOOLS_ONLY,
  // AT-5, AT-7 and AT-8, semester holidays 2027: pull request 190.
  'fea5a95a-86f3-4fda-a997-167e905a412f': { Subdivisions: ['BL,KÄ,SB,TI,VA', 'BL,KÄ'] },
  'f6475dd0-da11-4e96-a7f0-966fb18e3a1b': { Subdivisions: ['OÖ,SM', 'OÖ,SB,SM,TI,VA'] },
  // CH-ZG, autumn and Christmas 2027: pull request 189.
  '4f87356d-94a4-49eb-b3a9-56312162ff74': {
    StartDate: ['2027-10-03', '2027-10-02'],
    EndDate: ['2027-10-18', '2027-10-17'],
  },
  '58710667-8d1d-4f3f-9673-80d37ab7e02a': {
    StartDate: ['2027-12-19', '2027-12-23'],
    EndDate: ['2028-01-03', '2028-01-05'],
  },
  // CH-JU, autumn 2027: pull request 190.
  '72960721-2f8f-4ab8-9e4b-88e0fe1e82bc': {
    StartDate: ['2027-10-11', '2027-10-04'],
    EndDate: ['2027-10-22', '2027-10-15'],
  },
  // CH-BL and CH-BS, day after Ascension 2028; CH-BS, carnival 2028: pull request 191.
  '7035741b-0c58-40a5-8866-46133d2b7cc1': { StartDate: ['2028-06-26', '2028-05-26'] },
  '05075135-41c6-4cfd-a514-4f8419babf6c': { StartDate: ['2028-06-26', '2028-05-26'] },
  'b809438f-3546-402d-868d-bd743ef87c65': { StartDate: ['2028-02-16', '2028-02-26'] },
  // NL-ZU, spring 2027: pull request 188.
  '81b673ef-0296-475d-9632-18389c9fceee': { EndDate: ['2027-03-21', '2027-02-21'] },
  // French Guiana, Easter 2024: pull request 204.
  '833e17c3-66f2-4033-add3-c9a2b6952c4b': { EndDate: ['2025-05-04', '2024-04-02'] },
};

/** Rows that are wrong and have no published correction. Their years count as incomplete. */
export const EXCLUDED_ROW_IDS: ReadonlySet<string> = new Set([
  // CH-JU, Easter 2025: 46 days.
  'ce0f46e5-6d48-4f5b-a73f-31b21ae1687a',
  // CH-ZG, spring 2029: the start date is "2029-04-4".
  'ce88e3b3-0a0e-46dc-998a-7362e244d8d6',
  // NL-ZU, spring 2029: 37 days.
  'eb34a27b-2e8b-4580-9965-b647a8c00894',
  // CH-BL, Gymnasium Laufental-Thierstein, autumn 2026: 33 days.
  'e785d05a-2c47-420c-8b8b-c4a883b59895',
  // CH-BL and CH-BS, day after Ascension 2026: dated 25 May, but Ascension is on 14 May.
  '09392383-3b07-4bfd-ae18-c599409a0541',
  '6de6468b-7ec2-4732-8569-d775363a5b55',
]);

/** Throws if a corrected column holds neither the wrong nor the correct value. */
export function correctRow(row: SourceRow): SourceRow {
  const rowId = getField(row, 'Id');
  const correctedRow = { ...row };
  for (const [column, [wrongValue, correctValue]] of Object.entries(CORRECTIONS[rowId] ?? {})) {
    if (row[column] !== wrongValue && row[column] !== correctValue) {
      throw new Error(
        `Row ${rowId}: the correction expects ${column} "${wrongValue}", found "${row[column]}"`,
      );
    }
    correctedRow[column] = correctValue;
  }
  return correctedRow;
}
