export const birthdays = {
  subtitle: 'From your contacts and notes',
  filterLabel: 'Birthdays to show',
  filters: { upcoming: 'Next 30 days', all: 'All' },
  counts: {
    upcoming: '{{count}} in the next 30 days',
    all_one: '{{count}} birthday',
    all_other: '{{count}} birthdays',
    matches: '{{matchCount}} of {{totalCount}}',
  },
  search: 'Search names',
  turns: 'turns {{age}}',
  sources: { contact: 'contact', note: 'note' },
  noName: '(No name)',
  loading: 'Reading your contacts…',
  empty: 'No birthdays yet',
  noneUpcoming: 'Nobody has a birthday in the next 30 days.',
  showAll: 'Show later birthdays',
  writeNote: 'Write a note',
  hint: {
    anyNote:
      'Someone without a contact of their own? Write day, month, year and name like this in a Weekleaf note or in any contact’s notes:',
    appNote: 'To add someone, write day, month, year and name like this in a Weekleaf note:',
    restricted:
      'iOS does not let this version of Weekleaf read your contacts’ notes. The form #dd.MM.yyyy#Name# also works in Weekleaf’s own notes:',
    example: '#24.08.1952#Rosa#',
  },
  readFailed: 'Your contacts could not be read.',
  limitedAccess:
    'Weekleaf sees only the contacts that you have shared with it, so some birthdays may be missing.',
} as const;
