import { LANGUAGES } from '@/locales';

import { createLocale, matchLanguage } from './locale';
import { pluralForm } from './plural';

const wall = (text) => Date.parse(`${text}Z`) / 1000;
const { t, format } = createLocale('en', true);

test.each(LANGUAGES)('plurals in %s agree with CLDR', (language) => {
  const rules = new Intl.PluralRules(language === 'pt' ? 'pt-PT' : language);
  for (const count of [0.5, 1.5, 2.5, ...Array(250).keys()]) {
    expect([count, pluralForm(language, count)]).toEqual([
      count,
      rules.select(count),
    ]);
  }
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
    'Sunday, Jan 3'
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
