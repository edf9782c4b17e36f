export const calendars = {
  title: 'Calendars',
  selectionCount: '{{checkedCount}} of {{totalCount}} shown in your week',
  readOnly: 'read-only',
  hiddenBySystem: 'hidden on this device: turn it on in your calendar app',
  keepOne: 'At least one calendar must stay checked.',
  readFailed: 'Your calendars could not be read.',
  empty: 'This device has no calendar yet. Add an event to create one.',
} as const;
