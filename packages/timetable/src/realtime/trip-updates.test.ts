import { transit_realtime as rt } from 'gtfs-realtime-bindings';

import { decodeTripUpdates } from './trip-updates';

const encode = (entity) =>
  rt.FeedMessage.encode(
    rt.FeedMessage.fromObject({
      header: { gtfsRealtimeVersion: '2.0' },
      entity: [{ id: '1', ...entity }],
    })
  ).finish();
const decode = (entity) => decodeTripUpdates(encode(entity))[0];

/** An empty header, then an entity whose trip update is these bytes. */
const withUpdate = (...bytes) =>
  Uint8Array.of(10, 0, 18, bytes.length + 2, 26, bytes.length, ...bytes);

it('tells an absent field from a zero', () => {
  const stopTimeUpdate = [
    { stopSequence: 0, arrival: { delay: 0 }, departure: {} },
    {},
  ];
  const { timestamp, trips } = decode({
    tripUpdate: { trip: {}, stopTimeUpdate },
  });
  expect([timestamp, trips[0].delay, trips[0].tripId]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  expect(trips[0].stops).toEqual([
    { sequence: 0, arrival: { delay: 0 }, departure: {} },
    {},
  ]);
});

it('reads a negative delay written in five bytes', () => {
  const bytes = withUpdate(40, 0xc4, 0xff, 0xff, 0xff, 0x0f);
  expect(decodeTripUpdates(bytes)[0].trips[0].delay).toBe(-60);
});

it('rejects a field that overruns its message', () => {
  expect(decodeTripUpdates(withUpdate(10, 3, 10, 1, 65))).not.toBeNull();
  expect(decodeTripUpdates(withUpdate(10, 2, 10, 1, 65))).toBeNull();
});

it("reads a trip's and a stop's properties, and the vehicle's label", () => {
  const trip = { tripId: 't', routeId: 'r', directionId: 1 };
  const properties = {
    tripId: 'u',
    startDate: '20260601',
    startTime: '10:00:00',
  };
  const stopTimeProperties = { assignedStopId: 'B2' };
  const vehicle = { label: 'IC 5' };
  const tripUpdate = {
    trip,
    vehicle,
    tripProperties: properties,
    stopTimeUpdate: [{ stopTimeProperties }],
  };
  expect(decode({ tripUpdate }).trips).toMatchObject([
    {
      ...trip,
      vehicle,
      properties,
      stops: [{ properties: stopTimeProperties }],
    },
  ]);
});

it('reads an alert', () => {
  const text = (text) => ({ translation: [{ text, language: 'pl' }] });
  const read = (text) => ({
    translations: [{ text: Buffer.from(text), language: 'pl' }],
  });
  const activePeriod = [{ start: 1, end: 2 ** 32 }];
  const informedEntity = [
    { agencyId: 'a', routeId: 'r', routeType: 2, directionId: 0 },
    { trip: { tripId: 't' }, stopId: 'B' },
  ];
  const alert = {
    activePeriod,
    informedEntity,
    cause: 'STRIKE',
    effect: 'NO_SERVICE',
    url: text('u'),
    headerText: text('Łódź'),
    descriptionText: text('d'),
  };
  expect(decode({ alert }).alerts).toEqual([
    {
      activePeriods: activePeriod,
      informedEntities: informedEntity,
      cause: 4,
      effect: 1,
      url: read('u'),
      header: read('Łódź'),
      description: read('d'),
    },
  ]);
});
