export const schoolHolidays = {
  title: 'School holidays',
  showInWeek: 'Show in the week',
  region: 'State or region',
  chooseRegion: 'Choose a region',
  regionNeeded: 'Where is the school?',
  regionNeededDetail:
    'Choose a state or region to see its school holidays here and in your week, also offline.',
  coverage: 'The dates for {{region}} run from {{firstYear}} to {{lastDate}}.',
  partialYear: 'This year is only partly covered. Some school holidays are missing.',
  qualifier: 'Dates for: {{qualifier}}',
  swissSportsHolidays: 'Sports holidays are missing where each municipality sets its own.',
  localDays:
    'Days that a school or municipality sets itself are not included. Check with the school before you book a trip.',
  statuses: { provisional: 'provisional', recommended: 'recommended' },
  statusDescriptions: {
    provisional: 'These dates are provisional.',
    recommended: 'These dates are a recommendation. The school may differ.',
  },
} as const;
