import { importFixture } from '../../../../test/feed-builder';
import { trainOf } from '../queries/trains';
import { labelGermanStation } from './station-names';

test('Belgian stations have their local names, bilingual ones in full', async () => {
  const timetable = await importFixture(
    {
      stops: {
        A: { name: 'Courtrai' },
        B: { name: 'Bruxelles-Nord' },
        C: { name: 'Mons' },
      },
      trips: [{ calls: 'A 10:00, B 10:30, C 11:00' }],
      tables: {
        'translations.txt': [
          ['Courtrai', 'en', 'Kortrijk'],
          ['Bruxelles-Nord', 'nl', 'Brussel-Noord'],
          ['Bruxelles-Nord', 'en', 'Br.-Noord/br.-Nord'],
          ['Mons', 'nl', 'Bergen'],
        ].map(([trans_id, lang, translation]) => ({
          trans_id,
          lang,
          translation,
        })),
      },
    },
    { market: 'BE' }
  );
  expect(timetable.servedStations().map(({ name }) => name)).toEqual([
    'Kortrijk',
    'Brussel-Noord / Bruxelles-Nord',
    'Mons',
  ]);
  expect(timetable.aliasesOf(timetable.findStation('A'))).toEqual(['Courtrai']);
});

test.each([
  ['Hauptbahnhof (oben)', ['Stuttgart Hbf'], 'Stuttgart Hbf'],
  ['Kiel Hauptbahnhof', ['Hauptbahnhof A1'], 'Kiel Hauptbahnhof'],
  ['Pasing', ['München-Pasing'], 'München-Pasing'],
  ['München-Pasing', ['Pasing', 'Gleis 2'], 'München-Pasing'],
  ['MG Rheydt Hbf', ['Rheydt Hbf'], 'Rheydt Hbf'],
  ['Hbf', ['Frankfurt(Main)Hbf Gl.1-4'], 'Frankfurt (Main) Hbf'],
  ['Hamburg, Hamburg Hbf', [], 'Hamburg Hbf'],
])('%s with platforms %j is %s', (name, stopNames, expected) => {
  const place = { id: '1', code: '', lat: 0, lon: 0, translations: [] };
  expect(labelGermanStation({ ...place, name, stopNames }).name).toBe(expected);
});

test.each([
  ['1', 'The Canadian 1'],
  ['97-64', 'Maple Leaf 97-64'],
  ['60', 'VIA Rail 60'],
])('VIA’s train %s is %s', async (number, fullName) => {
  const timetable = await importFixture(
    { agency: 'VIA Rail', trips: [{ number, calls: 'A 10:00, B 11:00' }] },
    { market: 'CA' }
  );
  expect(trainOf(timetable, 0).fullName).toBe(fullName);
});
