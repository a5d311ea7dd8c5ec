import { focusOf } from './camera';
import { createDirector } from './director';

const FRAME = { width: 390, height: 780, top: 44, bottom: 374, left: 0 };
const MARKET = { kind: 'area', bounds: [-125, 25, -67, 49] };
const TRAIN = { kind: 'train', place: { lat: 40, lon: -75 }, zoom: 10 };
const FURTHER = { lat: 40.05, lon: -75 };

/** A director with a map that carries out its moves when told to. */
function setUp(isMotionReduced = false) {
  const director = createDirector(MARKET, FRAME, isMotionReduced);
  const move = () => director.getState().move;
  const land = () => director.onRest(move().to);
  const gesture = (change) => {
    const camera = { ...director.camera(), ...change };
    director.onGesture();
    director.onCameraChange(camera);
    director.onRest(camera);
  };
  const focus = () => focusOf(move().to, director.frame());
  return { director, move, land, gesture, focus };
}

test('follows a train, but not before the flight to it has landed', () => {
  const { director, land, focus } = setUp();
  director.visit(TRAIN);
  director.track(FURTHER);
  expect(focus().lat).toBeCloseTo(40);
  land();
  director.track(FURTHER);
  expect(focus().lat).toBeCloseTo(40.05);
});

test('a pan ends the following, until it is resumed', () => {
  const { director, move, land, gesture, focus } = setUp();
  director.visit(TRAIN);
  land();
  gesture({ lon: -75.1 });
  const last = move();
  director.track(FURTHER);
  director.setFrame({ ...FRAME, bottom: 108 });
  expect(move()).toBe(last);
  expect(director.getState().canResume).toBe(true);

  director.resume();
  expect(focus().lat).toBeCloseTo(40.05);
  expect(director.getState().canResume).toBe(false);
});

test('zooming in on a train keeps following it, at the new zoom', () => {
  const { director, move, land, gesture, focus } = setUp();
  director.visit(TRAIN);
  land();
  gesture({ zoom: 10.5 });
  land();
  director.track(FURTHER);
  expect(move().to.zoom).toBe(10.5);
  expect(focus().lat).toBeCloseTo(40.05);
});

test.each([{ lon: -75.1 }, { zoom: 10.5 }])(
  'a map moved by %j stays when its train arrives',
  (change) => {
    const { director, move, land, gesture } = setUp();
    director.visit(TRAIN);
    land();
    gesture(change);
    const last = move();
    director.revise(MARKET);
    director.setFrame({ ...FRAME, bottom: 108 });
    expect(move()).toBe(last);
    expect(director.getState().canResume).toBe(false);
  }
);

test('a train that sets out is followed, or only offered after a pan', () => {
  const { director, move, gesture, focus } = setUp();
  gesture({ lon: -80 });
  director.visit(MARKET);
  director.revise(TRAIN);
  expect(focus().lon).toBeCloseTo(-75);

  director.visit(MARKET);
  gesture({ lon: -80 });
  const last = move();
  director.revise(TRAIN);
  expect(move()).toBe(last);
  expect(director.getState().canResume).toBe(true);
});

test('does not follow while the map is held', () => {
  const { director, land, focus } = setUp();
  director.visit(TRAIN);
  land();
  director.onHold(true);
  director.track(FURTHER);
  expect(focus().lat).toBeCloseTo(40);
  director.onHold(false);
  director.track(FURTHER);
  expect(focus().lat).toBeCloseTo(40.05);
});

test('keeps the train clear of a sheet that moves', () => {
  const { director, move, land, focus } = setUp();
  director.visit(TRAIN);
  land();
  const before = move().to;
  director.setFrame({ ...FRAME, bottom: 108 });
  expect(move().to.lat).toBeGreaterThan(before.lat);
  expect(focus().lat).toBeCloseTo(40);
});

test('leaving returns to where the user was before the first visit', () => {
  const { director, move, land, gesture } = setUp();
  gesture({ lat: 41, lon: -87, zoom: 7 });
  director.visit(TRAIN);
  land();
  director.visit({ kind: 'place', place: FURTHER, zoom: 11 });
  land();
  director.leave();
  expect(move().to).toEqual({
    lat: expect.closeTo(41),
    lon: expect.closeTo(-87),
    zoom: 7,
  });
});

test('ticks each second from zoom 9, and else every 15', () => {
  const { director, gesture } = setUp();
  gesture({ zoom: 8.9 });
  expect(director.getState().tickPeriod).toBe(15);
  gesture({ zoom: 9 });
  expect(director.getState().tickPeriod).toBe(1);
});

test('keeps its detailed patch until the view leaves it', () => {
  const { director, gesture } = setUp();
  expect(director.getState().patch).toBeNull();
  gesture({ lat: 40, lon: -75, zoom: 10 });
  const { patch } = director.getState();
  gesture({ lon: -75.1 });
  expect(director.getState().patch).toBe(patch);
  gesture({ lon: -76 });
  expect(director.getState().patch.bounds[0]).toBeLessThan(-76);
});

test('with reduced motion the camera jumps', () => {
  const { director, move } = setUp(true);
  director.visit(TRAIN);
  expect(move().durationMs).toBe(0);
});
