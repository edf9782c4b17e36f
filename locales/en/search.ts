export const search = {
  title: 'Search',
  prompt: 'Find an event or a note',
  promptDetail: 'Type any part of its title, location or text.',
  scanning: 'Searching your calendars…',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  earlier: 'Search earlier',
  later: 'Search later',
  pastEvents: 'Past events',
  showAllNotes: 'Show all {{noteCount}} notes',
  notesOnly: 'Calendar access is off, so only your notes are searched.',
  readFailed: 'Some months could not be read, so events may be missing.',
} as const;
