export const permissions = {
  title: 'Welcome to Weekleaf',
  subtitle: 'The weekly pocket calendar',
  privacy:
    'Your week on two pages. There is no account, and your calendars and contacts stay on this device.',
  continue: 'Continue',
  granted: 'Allowed',
  openSettings: 'Open system settings',
  requestFailed: 'Access could not be requested. Allow it in the system settings.',
  calendar: {
    title: 'Calendars',
    purpose:
      'Weekleaf shows the events in your calendars and saves the ones that you add or change.',
    allow: 'Allow Calendars',
    needed: 'Calendar access needed',
    denied: 'Calendar access is off, so your events cannot be shown.',
  },
  contacts: {
    title: 'Contacts',
    purpose: 'Weekleaf reads your contacts to show their birthdays. It never changes them.',
    allow: 'Allow Contacts',
    needed: 'Contacts access needed',
    denied: 'Contacts access is off, so your contacts’ birthdays cannot be shown.',
  },
} as const;
