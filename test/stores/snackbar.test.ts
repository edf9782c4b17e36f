import {
  acceptUndoOffer,
  dismissMessage,
  expireUndoOffer,
  offerUndo,
  showMessage,
  useSnackbar,
} from '@/stores/snackbar';

function showOffer(message = 'Deleted') {
  const offer = { message, onUndo: jest.fn(), onExpire: jest.fn() };
  offerUndo(offer);
  return offer;
}

function getCallCounts({ onUndo, onExpire }: ReturnType<typeof showOffer>) {
  return { undo: onUndo.mock.calls.length, expire: onExpire.mock.calls.length };
}

jest.useFakeTimers();

afterEach(() => jest.runAllTimers());

it('expires an offer after 5 s and ignores a later undo', () => {
  const offer = showOffer();
  jest.advanceTimersByTime(4_999);
  expect(useSnackbar.getState().undoOffer).toBe(offer);
  jest.advanceTimersByTime(1);
  expect(useSnackbar.getState().undoOffer).toBeUndefined();
  acceptUndoOffer();
  expect(getCallCounts(offer)).toEqual({ undo: 0, expire: 1 });
});

it('undoes once and never expires an accepted offer', () => {
  const offer = showOffer();
  acceptUndoOffer();
  acceptUndoOffer();
  expireUndoOffer();
  jest.runAllTimers();
  expect(getCallCounts(offer)).toEqual({ undo: 1, expire: 0 });
});

it('expires a replaced offer and gives the new one the full timeout', () => {
  const firstOffer = showOffer('First');
  jest.advanceTimersByTime(3_000);
  const secondOffer = showOffer('Second');
  expect(getCallCounts(firstOffer)).toEqual({ undo: 0, expire: 1 });
  jest.advanceTimersByTime(4_999);
  acceptUndoOffer();
  expect(getCallCounts(firstOffer)).toEqual({ undo: 0, expire: 1 });
  expect(getCallCounts(secondOffer)).toEqual({ undo: 1, expire: 0 });
});

it('shows and dismisses a message without affecting the offer', () => {
  const undoOffer = showOffer();
  showMessage('Failed');
  expect(useSnackbar.getState()).toEqual({ undoOffer, message: 'Failed' });
  dismissMessage();
  expect(useSnackbar.getState()).toEqual({ undoOffer });
});

it('restarts the timeout for a new message', () => {
  showMessage('First');
  jest.advanceTimersByTime(7_000);
  showMessage('Second');
  jest.advanceTimersByTime(7_999);
  expect(useSnackbar.getState().message).toBe('Second');
  jest.advanceTimersByTime(1);
  expect(useSnackbar.getState().message).toBeUndefined();
});
