import { ESTIMATED_TIME } from '../schedule/schedule';
import { callChecker } from './check-calls';
import { callListPool } from './tables/call-lists';
import { BLANK } from './tables/values';

const stops = ['A', 'B', 'C', 'D'].map((id) => ({
  id,
  platform: '',
  station: { id },
}));

describe.each([
  ['in sequence', [0, 1, 2, 3]],
  ['out of sequence', [2, 0, 3, 1]],
])('a second trip with the same rows, %s', (_, order) => {
  function checkSecond(times) {
    const pooled = callListPool();
    const check = callChecker([''], stops);
    return [[10, 20, 30, 40], times].map((own) =>
      check(
        pooled({
          pattern: order.flatMap((call) => [call, call, 0, 0, 0]),
          times: order.flatMap((call) => [own[call], own[call]]),
        })
      )
    )[1];
  }

  it('has its own times', () => {
    const { calls } = checkSecond([50, 60, 70, 80]);
    expect(calls.times).toEqual([50, 50, 60, 60, 70, 70, 80, 80]);
    expect(calls.labels.stopIds).toEqual(['A', 'B', 'C', 'D']);
  });

  it('loses a call whose time goes backwards', () => {
    const { calls, faults } = checkSecond([50, 60, 5, 80]);
    expect(calls.labels.stopIds).toEqual(['A', 'B', 'D']);
    expect(faults).toEqual(['time goes backwards']);
  });

  it('has a blank time marked as estimated', () => {
    const { calls, faults } = checkSecond([50, BLANK, 70, 80]);
    expect([calls.flags, faults]).toEqual([[0, ESTIMATED_TIME, 0, 0], []]);
  });
});
