import { MARKETS } from '@train-timetable-map/timetable';

import { HttpError } from '../http/http';
import { probeServer } from './probe-server';

async function addressesAsked(code, failures = 0) {
  const asked = [];
  const get = async ({ url }, read) => {
    if (asked.push(url) <= failures) throw new HttpError('unreachable', '');
    return read({ status: 304 });
  };
  await probeServer({ get, feedBase: null }, MARKETS[code], []);
  return asked;
}

test('a probe spends none of Belgium’s quota', async () => {
  expect(await addressesAsked('BE')).toEqual([
    expect.stringContaining('flatturtle'),
  ]);
});

test('one publisher that answers is enough', async () => {
  expect(await addressesAsked('NO')).toHaveLength(1);
  expect(await addressesAsked('NO', 1)).toHaveLength(2);
  await expect(addressesAsked('NO', Infinity)).rejects.toThrow(HttpError);
});
