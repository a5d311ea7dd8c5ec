import { epochOf } from '../../../../test/live-builder';
import { snapshotOf } from '../../../../test/run-fixtures';
import { findConnections } from './find-connections';
import { incompleteEdgeOfSearch } from './incomplete-search';

test.each([
  ['06-10T09:00', false, undefined],
  ['06-29T09:00', false, 'end'],
  ['06-30T23:00', false, 'end'],
  ['06-29T09:00', true, undefined],
  ['06-01T12:00', true, 'start'],
])(
  'a search at %s (arrive by: %s) reaches the edge: %s',
  async (time, arriveBy, side) => {
    const snapshot = await snapshotOf({
      services: { june: { from: '2026-06-01', to: '2026-06-30' } },
      trips: [{ calls: 'A 22:00, B 30:00', service: 'june' }],
    });
    const { timetable } = snapshot;
    const [from, to] = ['A', 'B'].map((id) => timetable.findStation(id));
    const query = { from, to, at: epochOf(`2026-${time}-04:00`), arriveBy };
    const found = findConnections(snapshot, query)._unsafeUnwrap();
    expect(incompleteEdgeOfSearch(timetable, query, found)?.side).toBe(side);
  }
);
