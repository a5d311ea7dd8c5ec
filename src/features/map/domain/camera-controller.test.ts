import { visibleCentreOf } from './camera';
import { createCameraController } from './camera-controller';

const FRAME = { width: 390, height: 780, top: 44, bottom: 374, left: 0 };
const MARKET = { kind: 'area', bounds: [-125, 25, -67, 49] };
const TRAIN = { kind: 'train', place: { lat: 40, lon: -75 }, zoom: 10 };
const FURTHER = { lat: 40.05, lon: -75 };

/** A controller with a map that carries out its moves when told to. */
function setUp(isMotionReduced = false) {
  const cameraController = createCameraController(
    MARKET,
    FRAME,
    isMotionReduced
  );
  const move = () => cameraController.getState().move;
  const land = () => cameraController.onRest(move().to);
  const gesture = (change) => {
    const camera = { ...cameraController.camera(), ...change };
    cameraController.onGesture();
    cameraController.onCameraChange(camera);
    cameraController.onRest(camera);
  };
  const focus = () => visibleCentreOf(move().to, cameraController.frame());
  return { cameraController, move, land, gesture, focus };
}

test('follows a train, but not before the flight to it has landed', () => {
  const { cameraController, land, focus } = setUp();
  cameraController.visit(TRAIN);
  cameraController.track(FURTHER);
  expect(focus().lat).toBeCloseTo(40);
  land();
  cameraController.track(FURTHER);
  expect(focus().lat).toBeCloseTo(40.05);
});

test('a pan ends the following, until it is resumed', () => {
  const { cameraController, move, land, gesture, focus } = setUp();
  cameraController.visit(TRAIN);
  land();
  gesture({ lon: -75.1 });
  const last = move();
  cameraController.track(FURTHER);
  cameraController.setFrame({ ...FRAME, bottom: 108 });
  expect(move()).toBe(last);
  expect(cameraController.getState().canResume).toBe(true);

  cameraController.resume();
  expect(focus().lat).toBeCloseTo(40.05);
  expect(cameraController.getState().canResume).toBe(false);
});

test('zooming in on a train keeps following it, at the new zoom', () => {
  const { cameraController, move, land, gesture, focus } = setUp();
  cameraController.visit(TRAIN);
  land();
  gesture({ zoom: 10.5 });
  land();
  cameraController.track(FURTHER);
  expect(move().to.zoom).toBe(10.5);
  expect(focus().lat).toBeCloseTo(40.05);
});

test.each([{ lon: -75.1 }, { zoom: 10.5 }])(
  'a map moved by %j stays when its train arrives',
  (change) => {
    const { cameraController, move, land, gesture } = setUp();
    cameraController.visit(TRAIN);
    land();
    gesture(change);
    const last = move();
    cameraController.revise(MARKET);
    cameraController.setFrame({ ...FRAME, bottom: 108 });
    expect(move()).toBe(last);
    expect(cameraController.getState().canResume).toBe(false);
  }
);

test('a train that sets out is followed, or only offered after a pan', () => {
  const { cameraController, move, gesture, focus } = setUp();
  gesture({ lon: -80 });
  cameraController.visit(MARKET);
  cameraController.revise(TRAIN);
  expect(focus().lon).toBeCloseTo(-75);

  cameraController.visit(MARKET);
  gesture({ lon: -80 });
  const last = move();
  cameraController.revise(TRAIN);
  expect(move()).toBe(last);
  expect(cameraController.getState().canResume).toBe(true);
});

test('does not follow while the map is pressed', () => {
  const { cameraController, land, focus } = setUp();
  cameraController.visit(TRAIN);
  land();
  cameraController.onPressChange(true);
  cameraController.track(FURTHER);
  expect(focus().lat).toBeCloseTo(40);
  cameraController.onPressChange(false);
  cameraController.track(FURTHER);
  expect(focus().lat).toBeCloseTo(40.05);
});

test('keeps the train clear of a sheet that moves', () => {
  const { cameraController, move, land, focus } = setUp();
  cameraController.visit(TRAIN);
  land();
  const before = move().to;
  cameraController.setFrame({ ...FRAME, bottom: 108 });
  expect(move().to.lat).toBeGreaterThan(before.lat);
  expect(focus().lat).toBeCloseTo(40);
});

test('leaving returns to where the user was before the first visit', () => {
  const { cameraController, move, land, gesture } = setUp();
  gesture({ lat: 41, lon: -87, zoom: 7 });
  cameraController.visit(TRAIN);
  land();
  cameraController.visit({ kind: 'place', place: FURTHER, zoom: 11 });
  land();
  cameraController.leave();
  expect(move().to).toEqual({
    lat: expect.closeTo(41),
    lon: expect.closeTo(-87),
    zoom: 7,
  });
});

test('ticks eight times a second at zoom 9, and below it every 15 s', () => {
  const { cameraController, gesture } = setUp();
  gesture({ zoom: 8.9 });
  expect(cameraController.getState().tickPeriod).toBe(15);
  gesture({ zoom: 9 });
  expect(cameraController.getState().tickPeriod).toBe(1 / 8);
});

test('keeps its detailed patch until the view leaves it', () => {
  const { cameraController, gesture } = setUp();
  expect(cameraController.getState().patch).toBeNull();
  gesture({ lat: 40, lon: -75, zoom: 10 });
  const { patch } = cameraController.getState();
  gesture({ lon: -75.1 });
  expect(cameraController.getState().patch).toBe(patch);
  gesture({ lon: -76 });
  expect(cameraController.getState().patch.bounds[0]).toBeLessThan(-76);
});

test('with reduced motion the camera jumps', () => {
  const { cameraController, move } = setUp(true);
  cameraController.visit(TRAIN);
  expect(move().durationMs).toBe(0);
});
