import { scheduleFixture } from '../../../../test/feed-builder';
import { formatGtfsTime } from '../time/gtfs-time';

const every = (trip_id, minutes, start_time, end_time) => ({
  trip_id,
  start_time,
  end_time,
  headway_secs: minutes * 60,
});

/** Each link as "arrival departure dayShift". */
async function linksOf(frequencies, market = null) {
  const transfer = { from_trip_id: 't1', to_trip_id: 't2', transfer_type: 4 };
  const { trips } = await scheduleFixture(
    {
      trips: [
        { number: '7', calls: 'A 10:00, B 10:10' },
        { number: '7', calls: 'B 10:15, C 10:30' },
      ],
      tables: {
        'frequencies.txt': frequencies,
        'transfers.txt': market ? null : [transfer],
      },
    },
    { market }
  );
  return trips.flatMap(({ times, links }) =>
    links.map(
      ({ trip, dayShift }) =>
        `${formatGtfsTime(times[2])} ${formatGtfsTime(trips[trip].times[1])} ${dayShift}`
    )
  );
}

describe.each([
  ['by transfers.txt', null],
  ['by their number', 'PL'],
])('repeating trips that are linked %s', (_, market) => {
  it('join each run to the next one only', async () => {
    const frequencies = [
      every('t1', 30, '10:00', '11:00'),
      every('t2', 30, '10:15', '11:45'),
    ];
    expect(await linksOf(frequencies, market)).toEqual([
      '10:10:00 10:15:00 0',
      '10:40:00 10:45:00 0',
    ]);
  });

  it('join over midnight, but not over a whole night', async () => {
    const frequencies = [
      every('t1', 240, '19:45', '24:00'),
      every('t2', 60, '00:05', '02:00'),
    ];
    expect(await linksOf(frequencies, market)).toEqual(['23:55:00 00:05:00 1']);
  });

  it('have as many links as runs', async () => {
    const frequencies = [
      every('t1', 1, '01:00', '21:00'),
      every('t2', 1, '01:10', '21:10'),
    ];
    expect(await linksOf(frequencies, market)).toHaveLength(1200);
  });
});

it('gives a single trip the last of the runs that arrive before it', async () => {
  expect(await linksOf([every('t1', 20, '09:00', '11:00')])).toEqual([
    '10:10:00 10:15:00 0',
  ]);
});
