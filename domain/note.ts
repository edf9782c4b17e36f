import type { LocalDate } from './localDate';

export interface Note {
  id: string;
  title: string;
  body: string;
  date?: LocalDate;
  /** An ISO 8601 instant. */
  createdAt: string;
  /** An ISO 8601 instant. */
  updatedAt: string;
}
