/** A marker is the `[…]` prefix of a title. It identifies an event or a note across all edits. */
export interface WalkLog {
  actionCount: number;
  useCountsByControl: Record<string, number>;
  visitedScreens: string[];
  editedMarkers: string[];
  deletedMarkers: string[];
  createdSeriesMarkers: string[];
  /** The events for which the app reported that a write was applied only in part. */
  partialWriteMarkers: string[];
}

interface WalkBatch {
  log: WalkLog;
  /** The random numbers of each action, from 0 to 1. */
  randomNumberLists: number[][];
  screenTestIds: string[];
  partialWriteMessages: string[];
  preferredControls: string[];
}

/**
 * Performs random actions on the controls that a finger can reach, and returns the updated `log`.
 * `page.evaluate` serializes this function, so it refers to nothing outside itself.
 */
export async function runWalkBatch(batch: WalkBatch): Promise<WalkLog> {
  const { log } = batch;
  const CONTROL_SELECTOR = `input, textarea, [data-testid^=day-cell], [role=button], [role=tab],
    [role=radio], [role=checkbox], [role=switch], [role=link]`;
  const TEXTS = [
    'e',
    'Café',
    '👩‍👩‍👧',
    'مرحبا',
    '会议',
    '{{count}} $t(a)',
    '(.*[\\',
    '#01.04.1990#Lena#',
  ];
  /** Other controls have the weight 1, with which few action sequences would end in a write. */
  const WEIGHTS = {
    'save-button': 14,
    'confirm-button': 6,
    'event-row': 20,
    'add-event-button': 3,
    'event-title-input': 6,
    'event-location-input': 4,
    'tab-week': 10,
    'home-button': 4,
    'tab-notes': 3,
    'add-note-button': 4,
    'note-row': 12,
    'delete-note-button': 4,
    'note-body-input': 12,
    'note-title-input': 6,
    'undo-button': 6,
    'date-picker-confirm-button': 6,
    'date-picker-input': 6,
    'time-picker-confirm-button': 2,
    'back-button': 2,
  };
  let randomNumbers: number[] = [];

  const getRandom = () => randomNumbers.pop()!;
  const pickItem = (items) => items[Math.floor(getRandom() * items.length)];
  const getMarker = (text) => /\[\w+\]/.exec(text ?? '')?.[0] ?? '';
  const waitForFrame = () => new Promise(requestAnimationFrame);
  const findElements = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => !element.closest('[aria-hidden=true], [inert]') && element.checkVisibility(),
    );
  const findByTestId = (testId) => findElements(`[data-testid="${testId}"]`)[0];

  /** Undefined if another element covers `element`. */
  function findTouchPoint(element) {
    if (!element.closest('[data-testid=week-screen]')) element.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = element.getBoundingClientRect();
    const point = { clientX: x + width / 2, clientY: y + height * 0.7 };
    const hitElement = document.elementFromPoint(point.clientX, point.clientY);
    return hitElement?.closest(CONTROL_SELECTOR) === element ? point : undefined;
  }

  /** Prefers the kinds of control that were used least. */
  function pickControl() {
    const groups = Map.groupBy(
      findElements(CONTROL_SELECTOR).filter(({ ariaDisabled }) => ariaDisabled !== 'true'),
      (element) => element.closest('[data-testid]')?.dataset.testid.replace(/[\d-]+$/, '') ?? '',
    );
    const getWeight = (name) =>
      ((WEIGHTS[name] ?? 1) * (batch.preferredControls.includes(name) ? 6 : 1)) /
      Math.sqrt(log.useCountsByControl[name] ?? 0.1);
    const names = [...groups.keys()];
    let threshold = getRandom() * names.reduce((sum, name) => sum + getWeight(name), 0);
    const name = names.find((candidate) => (threshold -= getWeight(candidate)) <= 0);
    return { name, element: pickItem(groups.get(name) ?? []) };
  }

  function dispatchPointer(element, phase, point) {
    const init = { ...point, bubbles: true, cancelable: true, buttons: phase === 'up' ? 0 : 1 };
    const pointerInit = { ...init, pointerId: 1, pointerType: 'mouse', isPrimary: true };
    element.dispatchEvent(new PointerEvent(`pointer${phase}`, pointerInit));
    element.dispatchEvent(new MouseEvent(`mouse${phase}`, init));
  }

  function setText(input, text) {
    // React ignores an `input` event after an assignment through the instance's own setter.
    Reflect.set(Object.getPrototypeOf(input), 'value', text, input);
    input.dispatchEvent(new InputEvent('input', { bubbles: true }));
  }

  /** Only appends to the fields of an event or a note, so their earlier text must survive. */
  function typeText(input) {
    const { testid = '' } = input.dataset;
    input.focus();
    if (testid === 'date-picker-input') {
      setText(input, pickItem(['2027-03-28', '2027-04-07', '2028-02-29', '2027-02-31']));
    } else if (testid === 'time-picker-input') {
      setText(input, pickItem(['00:00', '02:30', '23:59', '25:00']));
    } else if (/^(event|note)-(?!search)/.test(testid)) {
      setText(input, `${input.value || `[new${log.actionCount}]`} ${pickItem(TEXTS)}`);
    } else {
      setText(input, input.value ? '' : pickItem(TEXTS));
    }
  }

  /** Gives a new event its own marker once, so that a requested duplicate differs from a faulty one. */
  async function prepareEventSave(titleInput) {
    if (findByTestId('delete-button')) return log.editedMarkers.push(getMarker(titleInput.value));
    titleInput.dataset.marker ??= `[new${log.actionCount}]`;
    setText(titleInput, titleInput.dataset.marker);
    if (findByTestId('event-series-end-button')) log.createdSeriesMarkers.push(titleInput.value);
    await Promise.resolve();
  }

  async function tapControl(name, element, point) {
    const titleInput = findByTestId('event-title-input');
    if (name === 'save-button' && titleInput) await prepareEventSave(titleInput);
    const dialogTitle = element.closest('[data-testid=dialog]')?.ariaLabel ?? '';
    if (/^(confirm|scope)-/.test(name) && /^Delete|löschen\?$/.test(dialogTitle)) {
      log.deletedMarkers.push(getMarker(dialogTitle));
    }
    dispatchPointer(element, 'down', point);
    dispatchPointer(element, 'up', point);
    element.click();
    // React renders the result of a discrete event in a microtask.
    await Promise.resolve();
  }

  async function longPressControl(element, point) {
    dispatchPointer(element, 'down', point);
    // The long-press timer starts only after the timer of the press delay.
    await advanceClock(100);
    await advanceClock(600);
    dispatchPointer(element.isConnected ? element : document.body, 'up', point);
  }

  async function swipeControl(element, { clientX, clientY }, distance) {
    const getPoint = (fraction) => ({ clientX: clientX + distance * fraction, clientY });
    const target = element.closest('[data-testid=week-pages]') ?? element;
    dispatchPointer(target, 'down', getPoint(0));
    for (const fraction of [0.1, 0.2, 0.6, 1]) {
      dispatchPointer(target, 'move', getPoint(fraction));
      await waitForFrame();
    }
    dispatchPointer(target, 'up', getPoint(1));
    await waitForFrame();
  }

  async function operateControl(name, element, point) {
    const noteMarker = getMarker(findByTestId('note-title-input')?.value);
    if (name === 'delete-note-button') log.deletedMarkers.push(noteMarker);
    else if (name.startsWith('note-')) log.editedMarkers.push(noteMarker);

    const isGesture = getRandom() < 0.4;
    if (element.matches('input, textarea')) typeText(element);
    else if (isGesture && ['event-row', 'day-sheet-event'].includes(name)) {
      await longPressControl(element, point);
    } else if (isGesture && name === 'note-row') {
      log.deletedMarkers.push(getMarker(element.textContent));
      await swipeControl(element, point, -170);
    } else if (isGesture && element.closest('[data-testid=week-pages]')) {
      await swipeControl(element, point, pickItem([-160, -30, 160]));
    } else {
      await tapControl(name, element, point);
      const isDoubleTap = getRandom() < 0.1 && findTouchPoint(element);
      if (isDoubleTap) await tapControl(name, element, point);
    }
  }

  function recordScreenState() {
    log.visitedScreens = batch.screenTestIds.filter(
      (testId) => log.visitedScreens.includes(testId) || findByTestId(testId),
    );
    // An overlay may cover the editor.
    for (const editor of document.querySelectorAll('[data-testid=event-editor]')) {
      if (!batch.partialWriteMessages.some((text) => editor.textContent.includes(text))) continue;
      log.partialWriteMarkers.push(getMarker(editor.querySelector('input')?.value));
    }
  }

  recordScreenState();
  for (randomNumbers of batch.randomNumberLists) {
    const { name, element } = pickControl();
    const point = element && findTouchPoint(element);
    if (getRandom() < 0.05) {
      dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' }));
      log.actionCount += 1;
    } else if (point) {
      await operateControl(name, element, point);
      log.useCountsByControl[name] = (log.useCountsByControl[name] ?? 0) + 1;
      log.actionCount += 1;
    }
    await waitForFrame();
    recordScreenState();
  }
  return log;
}
