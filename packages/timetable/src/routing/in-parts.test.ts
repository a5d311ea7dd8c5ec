import { feed, namesOf, queryOf } from '../../../../test/connection-fixtures';
import { endsOfConnection } from './connection';
import { findJourneysInParts } from './in-parts';
import { findNearbyConnections } from './nearby-connections';
import { findOffers } from './offers';
import { unservedEndOf } from './unserved-end';

const inParts = (snapshot, ...query) =>
  findJourneysInParts(snapshot, queryOf(snapshot, ...query))
    ._unsafeUnwrap()
    .map(({ parts }) => parts.map(namesOf).join(' | '));

const CHAIN = [...'ABCDE'].map(
  (stop, i) => `${stop} ${9 + i}:00, ${'BCDEF'[i]} ${9 + i}:50`
);

test('three changes are two parts, and four are too many', async () => {
  const snapshot = await feed(CHAIN);
  expect(inParts(snapshot, 'AE')).toEqual(['101+102 | 103+104']);
  expect(inParts(snapshot, 'AE', '2026-06-02T00:00Z', true)).toEqual([
    '101+102 | 103+104',
  ]);
  expect(inParts(snapshot, 'AF')).toEqual([]);
});

test.each([
  ['B', '101 | 102+103'],
  ['C', '101+102 | 103'],
])('the parts meet at the busier station, %s', async (hub, expected) => {
  const snapshot = await feed([...CHAIN, `${hub} 5:00, Z 6:00`]);
  expect(inParts(snapshot, 'AD')).toEqual([expected]);
});

test.each([
  ['2026-06-01T10:00Z', false],
  ['2026-06-02T00:00Z', true],
])(
  'no part rides past its change and back (%s, arrive by: %s)',
  async (...when) => {
    const snapshot = await feed([
      'A 9:00, B 9:30, X 10:00',
      'X 10:30, B 11:00, C 11:30',
      'C 12:00, D 12:30, Y 13:00',
      'Y 13:30, D 14:00, E 14:30',
    ]);
    const query = queryOf(snapshot, 'AE', ...when);
    const [{ parts }] = findJourneysInParts(snapshot, query)._unsafeUnwrap();
    expect(parts.map(({ legs }) => legs[0].to.id)).toEqual(['B', 'D']);
  }
);

test.each([
  ['just before it', ['A 150:00, B 151:00'], '103 | 102'],
  ['a day before it', ['A 130:00, B 131:00'], '103 | 102'],
  ['only now', [], '101 | 102'],
  ['again too late', ['A 153:00, B 154:00', 'B 170:00, C 171:00'], '101 | 102'],
])(
  'a last train in six days, and a first one %s',
  async (_, more, expected) => {
    const snapshot = await feed([
      'A 9:00, B 10:00',
      'B 153:00, C 154:00',
      ...more,
    ]);
    expect(inParts(snapshot, 'AC')[0]).toBe(expected);
  }
);

test('the second part may leave days later', async () => {
  const snapshot = await feed(['A 9:00, B 10:00', 'B 60:00, C 61:00']);
  expect(inParts(snapshot, 'AC')).toEqual(['101 | 102']);
});

test.each([
  ['Harbour', 102, '11:00', ['101 | 102']],
  ['Harbour', 102, '10:59', []],
  ['Harbour', 106, '11:00', []],
  ['Bad Elm North', 106, '11:00', ['101 | 102']],
  ['Bad Oak', 106, '11:00', []],
])(
  'from Bad Elm at km 100 to %s at km %s by %s',
  async (name, km, time, expected) => {
    const snapshot = await feed(['A 9:00, S 10:00', `N ${time}, C 12:00`], {
      stops: {
        S: { name: 'Bad Elm', km: 100 },
        N: { name, km },
        C: { km: 200 },
      },
    });
    expect(inParts(snapshot, 'AC')).toEqual(expected);
  }
);

test.each([
  ['SP', ['NP']],
  ['NQ', ['NP']],
  ['SQ', ['NP']],
  ['ZP', []],
])('%s can be made from or to a nearby station: %p', async (pair, expected) => {
  const km = { S: 0, N: 2, P: 150, Q: 155, Z: -60, Y: 300 };
  const snapshot = await feed(
    ['N 9:00, P 11:00', 'S 9:00, Z 10:00', 'Q 9:00, Y 10:00'],
    {
      stops: Object.fromEntries(
        Object.entries(km).map(([id, km]) => [id, { km }])
      ),
    }
  );
  const found = findNearbyConnections(snapshot, queryOf(snapshot, pair));
  expect(
    found.map(endsOfConnection).map(({ from, to }) => from.id + to.id)
  ).toEqual(expected);
});

test.each([
  ['12:50', [1, 2]],
  ['12:51', [2, 1]],
])(
  'the first offer is the first in, with a nearby train in at %s',
  async (time, counts) => {
    const snapshot = await feed([...CHAIN, `N 9:00, E ${time}`], {
      stops: { N: { km: 1 } },
    });
    const offers = findOffers(snapshot, queryOf(snapshot, 'AE'));
    expect(offers.map(({ parts }) => parts.length)).toEqual(counts);
  }
);

test.each([
  ['AC', undefined],
  ['BC', 'from'],
  ['AS', 'to'],
])('of %s, the end without trains is %s', async (pair, end) => {
  const snapshot = await feed(
    ['A 9:00, B 10:00 noPickup, C 11:00', 'A 9:00, S 10:00'],
    {
      trips: [{}, { service: 'summer' }],
      services: { summer: { add: ['2026-06-09'] } },
    }
  );
  expect(unservedEndOf(snapshot, queryOf(snapshot, pair))).toBe(end);
});

const offers = (snapshot, ...query) =>
  findOffers(snapshot, queryOf(snapshot, ...query)).map(({ parts }) =>
    parts.map(namesOf).join(' | ')
  );

test('a nearby station’s train leaves time to get there, or back', async () => {
  const snapshot = await feed(
    ['N 9:00, P 11:00', 'N 10:00, P 12:00', 'S 5:00, Q 6:00'],
    { stops: { S: { km: 0 }, N: { km: 20 }, P: { km: 200 }, Q: { km: 220 } } }
  );
  expect(offers(snapshot, 'SP', '2026-06-01T08:00-04:00')).toEqual(['101']);
  expect(offers(snapshot, 'SP', '2026-06-01T08:10-04:00')).toEqual(['102']);
  const by = (time) => offers(snapshot, 'NQ', `2026-06-01T${time}-04:00`, true);
  expect([by('12:50')[0], by('13:00')[0]]).toEqual(['101', '102']);
});

test('no offer rides across town first, or goes farther for the same train', async () => {
  const snapshot = await feed(['S 7:00, B 7:05', 'N 9:00, W 9:20, P 11:00'], {
    stops: {
      B: { km: 0 },
      S: { km: 0.5 },
      N: { km: 2 },
      W: { km: 20 },
      P: { km: 200 },
    },
  });
  expect(inParts(snapshot, 'SP')).toEqual(['101 | 102']);
  expect(offers(snapshot, 'SP')).toEqual(['102']);
});

test('past three changes, the offer leads through a busy station', async () => {
  const snapshot = await feed([...CHAIN, 'C 5:00, Z 6:00']);
  const expected = [expect.stringMatching(/^101\+102 \| 103.+104.+105$/)];
  expect(offers(snapshot, 'AF')).toEqual(expected);
  expect(offers(snapshot, 'AF', '2026-06-02T00:00Z', true)).toEqual(expected);
});

test.each([
  ['2,601', ['108 101 102 106 107']],
  ['3,', []],
])('the change there obeys the rule %s', async (rule, expected) => {
  const snapshot = await feed(
    [...CHAIN, 'C 15:00, G 16:00', 'G 17:00, F 18:00', 'Z 7:00, A 8:00'],
    {
      stops: { Z: { km: -100 } },
      tables: {
        'transfers.txt': `from_stop_id,to_stop_id,transfer_type,min_transfer_time\nC,C,${rule}\n`,
      },
    }
  );
  const rides = (text) => text.replace(/\D+/g, ' ');
  expect(offers(snapshot, 'ZF').map(rides)).toEqual(expected);
});
