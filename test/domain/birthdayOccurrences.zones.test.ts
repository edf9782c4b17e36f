import fc from 'fast-check';
import moment from 'moment';

import { parseNoteBirthdays } from '@/domain/birthday';
import { buildBirthdayIndex } from '@/domain/birthdayIndex';
import { listUpcomingBirthdays } from '@/domain/birthdayOccurrences';

function createBirthday(name, day, month, year = undefined) {
  return { name, day, month, year, source: 'contact' };
}

function listRows(birthdays, today, maxDaysUntil = undefined) {
  const index = buildBirthdayIndex(birthdays, Number(today.slice(0, 4)));
  return listUpcomingBirthdays(index, today, maxDaysUntil).map(
    ({ birthday: { name, source }, ...occurrence }) => ({ name, source, ...occurrence }),
  );
}

test('merges equal names and dates, ignoring case and word order, and keeps a twin', () => {
  const birthdays = [
    ...parseNoteBirthdays('#13.05.1990#Mika Berg#'),
    ...['Toni Berg', 'Mika Berg', 'Berg Mika', 'BERG,  Mika'].map((name) =>
      createBirthday(name, 13, 5, 1990),
    ),
  ];
  expect(listRows(birthdays, '2027-03-20')).toMatchObject([
    { name: 'Mika Berg', ageTurning: 37, source: 'contact' },
    { name: 'Toni Berg', ageTurning: 37 },
  ]);
});

test('merges an entry without a year into its equivalent, and keeps different years apart', () => {
  const birthdays = [undefined, 1960, 1990].map((year) => createBirthday('Karl', 13, 5, year));
  expect(listRows(birthdays, '2027-03-20').map(({ ageTurning }) => ageTurning)).toEqual([67, 37]);
});

test('rejects a note entry of a future year and accepts the current year', () => {
  const birthdays = parseNoteBirthdays('#01.01.2028#Future# #01.02.2027#Baby#');
  expect(listRows(birthdays, '2027-03-20')).toMatchObject([{ name: 'Baby', ageTurning: 1 }]);
});

test('lists a contact with a future birth year without an age', () => {
  expect(listRows([createBirthday('Ida', 30, 3, 2048)], '2027-03-20')).toMatchObject([
    { daysUntil: 10, ageTurning: undefined },
  ]);
});

test('sorts by days until the birthday, then by name without case and accents', () => {
  const birthdays = [
    createBirthday('Anna', 19, 3),
    ...['Zoe', 'Özlem', 'ben', '__proto__'].map((name) => createBirthday(name, 21, 3)),
  ];
  const names = listRows(birthdays, '2027-03-20').map(({ name }) => name);
  expect(names).toEqual(['__proto__', 'ben', 'Özlem', 'Zoe', 'Anna']);
});

test('maxDaysUntil includes today and its last day, across New Year', () => {
  const birthdays = [
    createBirthday('Yesterday', 14, 12, 2000),
    createBirthday('Today', 15, 12, 2000),
    createBirthday('Day 30', 14, 1, 2000),
    createBirthday('Day 31', 15, 1, 2000),
  ];
  expect(listRows(birthdays, '2027-12-15', 30)).toMatchObject([
    { name: 'Today', daysUntil: 0, ageTurning: 27 },
    { name: 'Day 30', daysUntil: 30, ageTurning: 28 },
  ]);
});

test.each([
  ['2027-02-01', '2027-02-28'],
  ['2027-02-28', '2027-02-28'],
  ['2027-03-01', '2028-02-29'],
  ['2028-02-28', '2028-02-29'],
  ['2028-02-29', '2028-02-29'],
  ['2028-03-01', '2029-02-28'],
  ['2100-01-01', '2100-02-28'],
])('on %s, a birthday of 29 February occurs next on %s', (today, nextDate) => {
  expect(listRows([createBirthday('Leo', 29, 2, 2000)], today)).toMatchObject([{ nextDate }]);
});

test('agrees with moment for any birth date and any later day', () => {
  const toDate = (dayOffset) => moment.utc('1930-01-01').add(dayOffset, 'days');
  fc.assert(
    fc.property(fc.nat(35_000), fc.nat(35_000), (birthOffset, ageInDays) => {
      const birth = toDate(birthOffset);
      const today = toDate(birthOffset + ageInDays);
      let ageTurning = today.year() - birth.year();
      if (birth.clone().add(ageTurning, 'years').isBefore(today)) ageTurning += 1;
      const nextDate = birth.clone().add(ageTurning, 'years');

      const birthday = createBirthday('Ida', birth.date(), birth.month() + 1, birth.year());
      expect(listRows([birthday], today.format('YYYY-MM-DD'))).toMatchObject([
        {
          nextDate: nextDate.format('YYYY-MM-DD'),
          daysUntil: nextDate.diff(today, 'days'),
          ageTurning,
        },
      ]);
    }),
  );
});
