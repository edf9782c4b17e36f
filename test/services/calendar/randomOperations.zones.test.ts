import { getSafeEditScopes } from '@/domain/eventDetails';
import { CalendarError } from '@/services/calendar/CalendarStore';
import { createGenerator, HOUR_MS } from '@/test/support/calendarGenerator';
import { createCalendarHarness, buildCopy, PLATFORMS } from '@/test/support/calendarHarness';
import {
  createCalendarModel,
  formatEntry,
  getStartDate,
  shiftDate,
} from '@/test/support/calendarModel';

const SEEDS = [1, 2, 3, 4, 5];
const OPERATIONS_PER_SEED = 400;
const SCOPES = ['single', 'following', 'series'];
/** A stored field that the editor does not show, with a value that is not the default. */
const PRESERVED_FIELDS = {
  ios: ['url', 'https://example.com'],
  android: ['accessLevel', 'private'],
};

async function runOperations(platform, seed, recordOutcome) {
  const { store, fake, listEvents } = createCalendarHarness(platform);
  const model = createCalendarModel(platform);
  const { getRandom, pickInteger, pickItem, pickTiming, pickFields } = createGenerator(seed);
  const [preservedName, preservedValue] = PRESERVED_FIELDS[platform];
  const undoStack = [];

  function formatStoredOccurrence({ row, startMs, endMs }) {
    const timing = { kind: row.allDay ? 'allDay' : 'timed', startMs, endMs };
    const alarmOffsets = row.alarms.map(({ relativeOffset }) => relativeOffset);
    return formatEntry({
      fields: { ...row, timing, alarmOffsets, preservedValue: row[preservedName] },
      seriesRole: (row.exceptionOf && 'exception') || (row.rrule ? 'occurrence' : 'none'),
    });
  }

  /** Resolves to `success` or the error code. Only an injected fault may fail a safe write. */
  async function runWrite(name, write, isSafe = true) {
    // No recovery exists if both the second step and the rollback of an iOS conversion fail.
    let remainingFaultCount = platform === 'ios' ? 1 : 2;
    let hasFault = false;
    fake.setFaultSelector((call) => {
      const rate = call.kind === 'write' ? 0.2 : 0.02;
      if (remainingFaultCount === 0 || getRandom() >= rate) return undefined;
      const canMisreport = call.name.startsWith('delete') && !hasFault;
      const fault = canMisreport
        ? pickItem(['reject', 'reject', 'ignore', 'rejectAfterEffect'])
        : 'reject';
      // A misreported delete is detectable only if the following query succeeds.
      remainingFaultCount = fault === 'reject' ? remainingFaultCount - 1 : 0;
      hasFault = true;
      return fault;
    });
    const outcome = await write().then(
      () => 'success',
      (error) => (error instanceof CalendarError ? error.code : error),
    );
    fake.setFaultSelector(undefined);
    const faultOutcomes = hasFault ? ['platformFailure', 'copyRemains'] : [];
    expect([isSafe ? 'success' : 'unsafeWrite', ...faultOutcomes]).toContain(outcome);
    recordOutcome(`${name}: ${outcome}`);
    return outcome;
  }

  async function pickTarget() {
    const entry = pickItem(model.getEntries());
    const candidates = (await listEvents(getStartDate(entry.fields.timing))).filter(
      ({ title }) => title === entry.fields.title,
    );
    const allDetails = await Promise.all(candidates.map(store.getEventDetails));
    const details = allDetails.find(
      ({ event, alarmOffsets }) =>
        formatEntry({
          fields: { ...entry.fields, ...event, alarmOffsets },
          seriesRole: event.seriesRole,
        }) === formatEntry(entry),
    );
    expect(details).toBeDefined();
    const scope = entry.seriesRole === 'none' ? 'single' : pickItem(['single', ...SCOPES]);
    return { entry, details, scope };
  }

  async function applyChanges(name, { entry, details, scope }, changes, isSafe) {
    const previousWriteCount = fake.getWriteCount();
    const outcome = await runWrite(
      name,
      () => store.updateEvent(details.event, changes, scope),
      isSafe,
    );
    const wasRolledBack = fake.getWriteCount() - previousWriteCount === 3;
    if (outcome === 'success') model.updateEntries(entry, changes, scope);
    else if (outcome === 'copyRemains') model.addEvent({ ...entry.fields, ...changes });
    else if (platform === 'ios' && wasRolledBack) model.detachEntries(entry, scope);
  }

  function addExternalEvent(id) {
    const fields = { ...pickFields(), attendeeCount: pickItem([0, 0, 3]), preservedValue };
    const {
      kind,
      startMs,
      endMs,
      startDate = new Date(startMs).toISOString(),
      endDate = new Date(endMs).toISOString(),
    } = fields.timing;
    const rrule = pickItem([undefined, 'FREQ=DAILY;INTERVAL=3;COUNT=4']);
    fake.addExternalEvent({
      ...fields,
      id,
      startDate,
      endDate,
      allDay: kind === 'allDay',
      rrule,
      [preservedName]: preservedValue,
    });
    if (rrule) model.addSeries(fields, 3, 4);
    else model.addEvent(fields);
  }

  async function createEvent() {
    const fields = pickFields();
    if ((await runWrite('create', () => store.createEvent(fields))) === 'success')
      model.addEvent(fields);
  }

  async function createSeries() {
    const fields = pickFields();
    const [frequency, interval, stepDayCount] = pickItem([
      ['daily', 1, 1],
      ['weekly', 1, 7],
      ['weekly', 2, 14],
    ]);
    const occurrenceCount = 2 + pickInteger(4);
    const endDate = shiftDate(getStartDate(fields.timing), stepDayCount * (occurrenceCount - 1));
    const newEvent = { ...fields, recurrence: { frequency, interval, endDate } };
    const outcome = await runWrite('create series', () => store.createEvent(newEvent));
    if (outcome === 'success') model.addSeries(fields, stepDayCount, occurrenceCount);
  }

  async function editEvent() {
    const target = await pickTarget();
    const { entry, details, scope } = target;
    const { calendarId, ...fields } = pickFields();
    if (scope !== 'single') fields.timing = pickTiming(getStartDate(entry.fields.timing));
    const changes = Object.fromEntries([
      pickItem(Object.entries(fields)),
      pickItem(Object.entries(fields)),
    ]);
    const isSafe = getSafeEditScopes(details, changes).includes(scope);
    await applyChanges(`edit ${entry.seriesRole} ${scope}`, target, changes, isSafe);
  }

  async function moveEvent() {
    const target = await pickTarget();
    const { seriesRole, fields } = target.entry;
    const changes = { calendarId: fields.calendarId === 'work' ? 'family' : 'work' };
    await applyChanges('move', target, changes, seriesRole === 'none' && !fields.attendeeCount);
  }

  async function deleteEvent() {
    const { entry, details, scope } = await pickTarget();
    const outcome = await runWrite(
      `delete ${entry.seriesRole} ${scope}`,
      () => store.deleteEvent(details.event, scope),
      details.deleteScopes.includes(scope),
    );
    if (outcome !== 'success') return;
    model.deleteEntries(entry, scope);
    if (entry.seriesRole === 'none' && !details.hasAttendees)
      undoStack.push({ fields: entry.fields, snapshot: buildCopy(details) });
  }

  async function undoDelete() {
    if (undoStack.length === 0) return deleteEvent();
    const outcome = await runWrite('undo', () => store.createEvent(undoStack.at(-1).snapshot));
    if (outcome === 'success') model.addEvent(undoStack.pop().fields);
  }

  const operations = [
    createEvent,
    createEvent,
    createSeries,
    editEvent,
    editEvent,
    editEvent,
    moveEvent,
    deleteEvent,
    deleteEvent,
    undoDelete,
  ];
  const nowSpy = jest.spyOn(Date, 'now');
  for (let index = 0; index < OPERATIONS_PER_SEED; index += 1) {
    nowSpy.mockReturnValue(Date.parse('2027-03-01') + (index * HOUR_MS) / 2);
    if (index % 15 === 0 || model.getEntries().length === 0) addExternalEvent(`external-${index}`);
    await pickItem(operations)();
    const occurrences = fake.table.listOccurrences(
      Date.parse('2027-01-01'),
      Date.parse('2028-01-01'),
    );
    expect({ seed, index, events: occurrences.map(formatStoredOccurrence).sort() }).toEqual({
      seed,
      index,
      events: model.getEntries().map(formatEntry).sort(),
    });
  }
}

afterEach(() => jest.restoreAllMocks());

test.each(PLATFORMS)('random operations with faults match the model on %s', async (platform) => {
  const outcomes = new Set();
  for (const seed of SEEDS) await runOperations(platform, seed, (outcome) => outcomes.add(outcome));

  const seriesScopes = platform === 'ios' ? SCOPES : ['single', 'series'];
  const targets = ['none single', ...seriesScopes.map((scope) => `occurrence ${scope}`)];
  const writePaths = [
    'create',
    'create series',
    'move',
    'undo',
    ...targets.flatMap((target) => [`edit ${target}`, `delete ${target}`]),
  ];
  const expectedOutcomes = writePaths.flatMap((path) => [
    `${path}: success`,
    `${path}: platformFailure`,
  ]);
  expect(expectedOutcomes.filter((outcome) => !outcomes.has(outcome))).toEqual([]);
});
