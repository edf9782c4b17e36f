import { getDayBirthdays, type BirthdayIndex, type IndexedBirthday } from './birthdayIndex';
import { addDays, getDateParts, type LocalDate } from './localDate';

export interface UpcomingBirthday {
  birthday: IndexedBirthday;
  nextDate: LocalDate;
  /** Absent if the birth year is unknown or after `nextDate`. */
  ageTurning?: number;
  daysUntil: number;
}

/** The longest interval from any date to the next occurrence of a birthday. */
const MAX_DAYS_UNTIL = 365;

/** The age in the year of `date`: negative before the birth year, and absent if that is unknown. */
export function getAge({ year }: IndexedBirthday, date: LocalDate): number | undefined {
  return year === undefined ? undefined : getDateParts(date).year - year;
}

/** The next occurrence of each birthday within `maxDaysUntil`, sorted by date and then by name. */
export function listUpcomingBirthdays(
  index: BirthdayIndex,
  today: LocalDate,
  maxDaysUntil = MAX_DAYS_UNTIL,
): UpcomingBirthday[] {
  // Only a birthday that is today can occur a second time within MAX_DAYS_UNTIL.
  const todayKeys = new Set(getDayBirthdays(index, today).map(({ key }) => key));
  const upcomingBirthdays: UpcomingBirthday[] = [];
  for (let daysUntil = 0; daysUntil <= maxDaysUntil; daysUntil += 1) {
    const nextDate = addDays(today, daysUntil);
    for (const birthday of getDayBirthdays(index, nextDate)) {
      if (daysUntil === MAX_DAYS_UNTIL && todayKeys.has(birthday.key)) continue;
      const age = getAge(birthday, nextDate);
      const ageTurning = age !== undefined && age >= 0 ? age : undefined;
      upcomingBirthdays.push({ birthday, nextDate, ageTurning, daysUntil });
    }
  }
  return upcomingBirthdays;
}
