import type { DevContact } from '@/dev/DevScenario';
import { addDays, getDateParts, padNumber, type LocalDate } from '@/domain/localDate';

export function createSampleContacts(today: LocalDate): DevContact[] {
  function getBirthDate(daysUntil: number, ageTurning?: number) {
    const { year, month, day } = getDateParts(addDays(today, daysUntil));
    return {
      // 29 February does not exist in every birth year.
      day: month === 2 ? Math.min(day, 28) : day,
      month,
      year: ageTurning === undefined ? undefined : year - ageTurning,
    };
  }

  function formatNoteEntry(name: string, daysUntil: number, ageTurning: number) {
    const { day, month, year } = getBirthDate(daysUntil, ageTurning);
    return `#${padNumber(day)}.${padNumber(month)}.${year}#${name}#`;
  }

  return [
    { name: 'Jonas Weber', birthday: getBirthDate(0, 8) },
    {
      name: 'Sam Okafor',
      birthday: getBirthDate(131, 39),
      note: `${formatNoteEntry('Lena', 2, 37)}\n${formatNoteEntry('Noah', 203, 5)}`,
    },
    { name: 'Mira Novak', birthday: getBirthDate(10) },
    { name: 'Zoë Lindqvist', birthday: getBirthDate(18, 42) },
    {
      name: 'Ingrid Weber',
      birthday: getBirthDate(74, 76),
      note: `Spare key is with the neighbours.\n${formatNoteEntry('Grandpa Karl', 27, 80)}`,
    },
    { name: 'Emre Yılmaz', birthday: getBirthDate(40, 34) },
    { name: 'Priya Raman', birthday: getBirthDate(58) },
    { name: 'Tomás Ferreira', birthday: getBirthDate(96, 51) },
    { name: 'Clara Weber', birthday: getBirthDate(167, 12) },
    { name: 'Hannah Brandt', birthday: getBirthDate(244, 29) },
    { name: 'Felix Huber', birthday: getBirthDate(301, 45) },
    { name: 'Nora Schäfer', birthday: getBirthDate(357, 63) },
    { name: 'Dental practice Market Street' },
  ].map((contact, index) => ({ id: `contact-${index + 1}`, ...contact }));
}
