import type { DateRange, LocalDate } from './localDate';

export interface HolidayAnnotation {
  date: LocalDate;
  /** The name in the app's language. */
  name: string;
  /** The names in other languages. An all-day event with any of the names replaces the label. */
  alternativeNames: readonly string[];
}

export interface SchoolHolidayAnnotation extends DateRange {
  name: string;
}

export type MoonPhase = 'new' | 'firstQuarter' | 'full' | 'lastQuarter';

export interface MoonPhaseAnnotation {
  date: LocalDate;
  phase: MoonPhase;
}

export interface BirthdayAnnotation {
  key: string;
  date: LocalDate;
  name: string;
  /** The age on `date`. Absent if the birth year is unknown; 0 on the day of birth. */
  age?: number;
}

export interface NoteAnnotation {
  id: string;
  date: LocalDate;
  title: string;
}
