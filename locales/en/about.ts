export const about = {
  title: 'About',
  tagline: 'The weekly pocket calendar',
  version: 'Version {{version}}',
  linkFailed: 'The link could not be opened.',
  privacySection: 'Privacy',
  storage: {
    title: 'Your data stays with you',
    text: 'Weekleaf has no account, no advertising and no tracking. It sends your events, contacts and notes nowhere, unless you share a file yourself. Your device’s own calendar sync and backups work as you have set them up.',
  },
  network: {
    title: 'Online only for public holidays',
    text: 'Weekleaf’s only use of the network is to ask Nager.Date, at date.nager.at or nagerholidays.com, for public holidays. The request names a country and a year. Like any website, the service also sees your IP address.',
  },
  dataSection: 'Data sources',
  holidays: { title: 'Public holidays', text: 'The dates come from Nager.Date.' },
  schoolHolidays: {
    title: 'School holidays',
    text: 'The dates come from OpenHolidays API Data, with a few corrections, and are available under the Open Database License (ODbL).',
  },
  moon: {
    title: 'Moon phases',
    text: 'They are calculated on this device by astronomia, after Jean Meeus’s “Astronomical Algorithms”.',
  },
  licenseSection: 'Licences',
  artwork: {
    title: 'Font and icons',
    text: 'Oxanium is by The Oxanium Project Authors, under the SIL Open Font License 1.1. The Material Design Icons are by Pictogrammers, under the Apache License 2.0.',
  },
  libraries: 'Libraries',
  libraryCount_one: '{{count}} open-source package',
  libraryCount_other: '{{count}} open-source packages',
} as const;
