import { toLocalDate, type LocalDate } from '@/domain/localDate';

import type { DevScenario } from './DevScenario';
import { createSampleContacts } from './samples/contacts';
import { createBusyEvents, createSampleEvents, SAMPLE_CALENDARS } from './samples/events';
import { createSampleNotes } from './samples/notes';

function createSampleScenario(today: LocalDate): DevScenario {
  return {
    calendars: SAMPLE_CALENDARS,
    events: createSampleEvents(today),
    contacts: createSampleContacts(today),
    notes: createSampleNotes(today),
    settings: { holidaySubdivision: 'DE-BY', schoolOn: true, schoolRegion: 'DE-BY' },
  };
}

const SCENARIO_FACTORIES: Record<string, (today: LocalDate) => DevScenario> = {
  sample: createSampleScenario,
  empty: () => ({ calendars: SAMPLE_CALENDARS }),
  busy: (today) => ({ ...createSampleScenario(today), events: createBusyEvents(today) }),
  denied: (today) => ({
    ...createSampleScenario(today),
    permissions: { calendar: 'denied', contacts: 'denied' },
  }),
  offline: (today) => ({ ...createSampleScenario(today), isOffline: true }),
  'first-launch': (today) => ({
    ...createSampleScenario(today),
    notes: [],
    settings: {},
    permissions: { calendar: 'undetermined', contacts: 'undetermined' },
  }),
  ios: (today) => ({ ...createSampleScenario(today), platform: 'ios' }),
};

export function createScenario(name: string): DevScenario {
  const factory = SCENARIO_FACTORIES[name];
  if (!factory) {
    throw new Error(
      `Unknown scenario "${name}"; expected one of ${Object.keys(SCENARIO_FACTORIES).join(', ')}`,
    );
  }
  return factory(toLocalDate(Date.now()));
}
