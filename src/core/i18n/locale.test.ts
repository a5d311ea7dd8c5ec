import { LANGUAGES, MESSAGES } from '@/locales';

import { createLocale, matchLanguage } from './locale';

const wall = (text) => Date.parse(`${text}Z`) / 1000;
const { t, format } = createLocale('en', true);

test.each(LANGUAGES)('plurals in %s agree with CLDR', (language) => {
  const rules = new Intl.PluralRules(language === 'pt' ? 'pt-PT' : language);
  const own = createLocale(language, false).t;
  const forms = MESSAGES[language]().common.duration.spokenHours;
  for (const count of [-1, 0.5, 1.5, 2.5, 1e6, ...Array(250).keys()]) {
    expect(own('common.duration.spokenHours', { count })).toBe(
      (forms[rules.select(count)] ?? forms.other).replace('{count}', count)
    );
  }
});

test.each(LANGUAGES)(
  'weekdays and months in %s agree with CLDR',
  (language) => {
    const own = createLocale(language, false).format;
    for (let month = 0; month < 12; month++) {
      const date = Date.UTC(2027, month, 1);
      const cldr = (options) =>
        new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' })
          .format(date)
          .toLowerCase();
      expect(own.weekday(date / 1000).toLowerCase()).toBe(
        cldr({ weekday: 'long' })
      );
      expect(own.month(date / 1000).toLowerCase()).toBe(
        `${cldr({ month: 'long' })} 2027`
      );
    }
  }
);

test.each([
  ['de', 'Freitag, 8. Jan', '8. Jan 2027', 'Januar 2027'],
  ['es', 'Viernes, 8 ene', '8 ene 2027', 'Enero 2027'],
  ['fi', 'Perjantai 8.1.', '8.1.2027', 'Tammikuu 2027'],
  ['fr', 'Vendredi 8 janv.', '8 janv. 2027', 'Janvier 2027'],
  ['pl', 'Piątek, 8 sty', '8 sty 2027', 'Styczeń 2027'],
])('dates in %s read %s', (language, ...expected) => {
  const own = createLocale(language, false).format;
  const day = wall('2027-01-08T12:00');
  expect([
    own.dayHeading(day, wall('2027-01-01T12:00')),
    own.dateWithYear(day),
    own.month(day),
  ]).toEqual(expected);
});

test.each([
  ['en', 'Sat, Jan 15, 2028', 'Saturday, Jan 15, 2028'],
  ['fi', 'la 15.1.2028', 'Lauantai 15.1.2028'],
])('a day of another year has its year in %s', (language, ...expected) => {
  const own = createLocale(language, false).format;
  const [day, now] = [wall('2028-01-15T12:00'), wall('2027-12-31T12:00')];
  expect([own.day(day, now), own.dayHeading(day, now)]).toEqual(expected);
});

test('Polish counts in three forms', () => {
  const polish = createLocale('pl', false).t;
  expect(
    [1, 22, 12].map((count) => polish('map.trains.count', { count }))
  ).toEqual(['1 pociąg', '22 pociągi', '12 pociągów']);
});

test('values stay text', () => {
  expect(
    t('common.list.last', { others: '{last} $& %{x}', last: '{{others}}' })
  ).toBe('{last} $& %{x} and {{others}}');
});

test.each([
  ['00:00:00', '12:00 AM', '00:00'],
  ['09:05:59', '9:05 AM', '09:05'],
  ['12:00:00', '12:00 PM', '12:00'],
  ['23:59:59', '11:59 PM', '23:59'],
])('%s is %s or %s', (time, in12, in24) => {
  const moment = wall(`2027-01-06T${time}`);
  expect(format.time(moment)).toBe(in12);
  expect(createLocale('en', false).format.time(moment)).toBe(in24);
});

test('days are told by the calendar, not by 24 hours', () => {
  const now = wall('2026-12-31T23:50');
  expect(format.day(wall('2026-12-31T00:00'), now)).toBe('Today');
  expect(format.day(wall('2026-12-30T23:59'), now)).toBe('Yesterday');
  expect(format.day(wall('2026-12-29T23:59'), now)).toBe('Tue, Dec 29');
  expect(format.dayHeading(wall('2027-01-01T00:05'), now)).toBe(
    'Tomorrow · Fri, Jan 1'
  );
  expect(format.dayHeading(wall('2027-01-03T00:05'), now)).toBe(
    'Sunday, Jan 3, 2027'
  );
  expect(format.dateWithYear(now)).toBe('Dec 31, 2026');
});

test.each([
  [0, '0 min', '0 minutes'],
  [60, '1 min', '1 minute'],
  [3590, '1 h', '1 hour'],
  [187_500, '52 h 5 min', '52 hours 5 minutes'],
])('%i s is %s', (seconds, shown, spoken) => {
  expect(format.duration(seconds)).toBe(shown);
  expect(format.spokenDuration(seconds)).toBe(spoken);
});

test.each([
  ['de', '1.234,5'],
  ['es', '1.234,5'],
  ['pl', '1\u00a0234,5'],
  ['pt', '1\u00a0234,5'],
])('a number in %s reads %s', (language, expected) => {
  expect(createLocale(language, false).format.number(1234.5, 1)).toBe(expected);
});

test('lists and numbers', () => {
  expect([[], ['A'], ['A', 'B', 'C']].map(format.list)).toEqual([
    '',
    'A',
    'A, B and C',
  ]);
  expect(format.number(1234567.25, 2)).toBe('1,234,567.25');
  expect(format.number(999.6)).toBe('1,000');
});

test.each([
  [['ja', 'pl', 'de'], 'pl'],
  [['nn'], 'nb'],
  [[null, 'ja'], 'en'],
])('a device that prefers %j gets %s', (codes, language) => {
  expect(matchLanguage(codes.map((languageCode) => ({ languageCode })))).toBe(
    language
  );
});
