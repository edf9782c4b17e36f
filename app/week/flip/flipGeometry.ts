import { DAY_MS, getUtcMidnightMs, type LocalDate } from '@/domain/localDate';
import { DAYS_PER_WEEK } from '@/domain/week';

export type PageSide = 'first' | 'second';

/** A flip between two week indices. They are equal before the first flip. */
export interface FlipTransition {
  originIndex: number;
  targetIndex: number;
}

/** The share of the book's extent that a released drag must be projected to reach. */
const COMPLETION_THRESHOLD = 0.2;
const VELOCITY_PROJECTION_SECONDS = 0.15;

/** Consecutive weeks have consecutive indices, which worklets can compute with. */
export function getWeekIndex(weekStart: LocalDate): number {
  return Math.floor(getUtcMidnightMs(weekStart) / (DAYS_PER_WEEK * DAY_MS));
}

/**
 * 0 if the week lies open, -1 if it is fully turned past and 1 if it is fully ahead. Null if the
 * flip skips the week.
 */
export function getWeekOffset(
  weekIndex: number,
  { originIndex, targetIndex }: FlipTransition,
  progress: number,
): number | null {
  'worklet';
  if ((weekIndex - originIndex) * (weekIndex - targetIndex) < 0 && progress < 1) return null;
  if (weekIndex === targetIndex) return Math.sign(targetIndex - originIndex) * (1 - progress);
  return Math.sign(weekIndex - targetIndex) * (weekIndex === originIndex ? progress : 1);
}

/** In half turns. Only the page that faces the other week of the flip turns. */
export function getPageRotation(side: PageSide, weekOffset: number | null): number {
  'worklet';
  if (weekOffset === null) return 1;
  return side === 'first' ? Math.max(0, weekOffset) : Math.min(0, weekOffset);
}

/** `translation` and `velocity` (per second) are shares of the book's extent along the drag axis. */
export function shouldCompleteFlip(translation: number, velocity: number): boolean {
  'worklet';
  const projectedTranslation = translation + velocity * VELOCITY_PROJECTION_SECONDS;
  return projectedTranslation * Math.sign(translation) > COMPLETION_THRESHOLD;
}
