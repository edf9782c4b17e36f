export const datedEntries = {
  previousYear: 'Previous year',
  nextYear: 'Next year',
  noData: 'No data for this year',
  next: 'Next: {{name}}, {{countdown}}',
  running: 'Now: {{name}}, until {{end}}',
  entryCount_one: '{{count}} date in {{year}}',
  entryCount_other: '{{count}} dates in {{year}}',
  period: '{{start}} – {{end}}',
  now: 'now',
} as const;
