import { create } from 'zustand';

import { MINUTE_MS, toLocalDate, type LocalDate } from '@/domain/localDate';

interface ClockState {
  /** The start of the current minute. */
  minuteStartMs: number;
  today: LocalDate;
}

function readClock(): ClockState {
  const nowMs = Date.now();
  return { minuteStartMs: nowMs - (nowMs % MINUTE_MS), today: toLocalDate(nowMs) };
}

export const useClock = create<ClockState>(readClock);

export function useToday(): LocalDate {
  return useClock((clock) => clock.today);
}

/** Updates the store now and at the start of every minute. Returns the function that stops it. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function updateClock() {
    useClock.setState(readClock());
    timer = setTimeout(updateClock, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  updateClock();
  return () => clearTimeout(timer);
}
