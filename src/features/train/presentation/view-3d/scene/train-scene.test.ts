import { METRES_PER_DEGREE } from '@train-timetable-map/timetable';
import { InstancedMesh, Mesh, Vector3 } from 'three';

import { CAR_PITCH } from './cars';
import { dragged, FIRST_ORBIT, zoomed } from './orbit';
import { SCENE_PALETTES } from './palette';
import { type RunPath, sceneTrackAround } from './scene-track';
import { createTrainScene } from './train-scene';

/** A line at 60° north, from metres east and north and a heading. */
function lineOf(length: number, at: (metres: number) => number[]): RunPath {
  return {
    length,
    pointAt(metres) {
      const [east, north, heading] = at(Math.min(Math.max(metres, 0), length));
      return {
        lat: 60 + north / METRES_PER_DEGREE,
        lon: (2 * east) / METRES_PER_DEGREE,
        heading,
      };
    },
  };
}

const straight = (heading: number) =>
  lineOf(5000, (metres) => {
    const angle = (heading * Math.PI) / 180;
    return [metres * Math.sin(angle), metres * Math.cos(angle), heading];
  });
const RADIUS = 200;
const rightTurn = lineOf(1200, (metres) => {
  const angle = metres / RADIUS;
  return [
    RADIUS * (1 - Math.cos(angle)),
    RADIUS * Math.sin(angle),
    (angle * 180) / Math.PI,
  ];
});
const outAndBack = lineOf(2000, (metres) =>
  metres < 1000 ? [metres, 0, 90] : [2000 - metres, 0, 270]
);

function sceneAt(line: RunPath, metres: number) {
  const trainScene = createTrainScene({
    line,
    stops: [0, line.length],
    livery: '#0772FF',
    palette: SCENE_PALETTES.light,
  });
  trainScene.arrange(metres, FIRST_ORBIT, 0.5);
  return trainScene;
}

function expectCoupled({ cars }) {
  cars.slice(1).forEach((car, index) => {
    expect(car.position.distanceTo(cars[index].position)).toBeCloseTo(
      CAR_PITCH,
      0
    );
  });
}

test.each([10, 90, 200, 315])(
  'check 11: the model stands at the position, heading %d°',
  (heading) => {
    const trainScene = sceneAt(straight(heading), 1234);
    const [front, second] = trainScene.cars;
    expect(front.position.length()).toBeLessThan(0.05);
    expect(trainScene.heading()).toBeCloseTo(heading, 1);
    const nose = new Vector3(0, 0, -1).applyEuler(front.rotation);
    const forward = front.position.clone().sub(second.position).normalize();
    expect(nose.dot(forward)).toBeCloseTo(1);
    expect(nose.x).toBeCloseTo(Math.sin((heading * Math.PI) / 180));
    expect(-nose.z).toBeCloseTo(Math.cos((heading * Math.PI) / 180));
  }
);

test('each car follows the curve', () => {
  const trainScene = sceneAt(rightTurn, (RADIUS * Math.PI) / 2);
  const centre = new Vector3(0, 0, RADIUS);
  trainScene.cars.forEach((car, index) => {
    expect(car.position.distanceTo(centre)).toBeCloseTo(RADIUS, 0);
    expect(-car.rotation.y).toBeCloseTo(
      Math.PI / 2 - (index * CAR_PITCH) / RADIUS
    );
  });
});

test.each([
  ['before the start', 0, 90],
  ['coming to a reversal', 999, 90],
  ['at a reversal', 1000, 270],
  ['leaving a reversal', 1030, 270],
  ['at the end', 2000, 270],
])('the cars stay in a row %s', (_, metres, heading) => {
  const trainScene = sceneAt(outAndBack, Math.max(0, metres - 50));
  trainScene.arrange(metres, FIRST_ORBIT, 1);
  expectCoupled(trainScene);
  expect(trainScene.heading()).toBeCloseTo(heading, 1);
});

test('the drawn track is renewed well before its end comes into sight', () => {
  const track = sceneTrackAround(straight(0), 1000);
  expect(track.covers(1190)).toBe(true);
  expect(track.covers(1210)).toBe(false);
  expect(track.poseAt(1100).z).toBeCloseTo(-100);
  expect(track.end).toBeGreaterThan(1700);
});

test('a long ride frees the scenery that it leaves behind', () => {
  const trainScene = sceneAt(straight(90), 1000);
  const count = trainScene.scene.children.length;
  const freed = jest.fn();
  let instanced = 0;
  trainScene.scene.traverse((part) => {
    if (!(part instanceof InstancedMesh)) return;
    instanced += 1;
    part.geometry.addEventListener('dispose', freed);
  });
  for (let metres = 1000; metres < 2000; metres += 50)
    trainScene.arrange(metres, FIRST_ORBIT, 1);
  expect(trainScene.scene.children).toHaveLength(count);
  expect(freed).toHaveBeenCalledTimes(instanced);
  expect(instanced).toBeGreaterThan(0);
});

test('a line of no length still gives finite shapes', () => {
  const trainScene = sceneAt(
    lineOf(0, () => [0, 0, 0]),
    0
  );
  expectCoupled(trainScene);
  trainScene.scene.traverse((part) => {
    if (part instanceof Mesh)
      expect(
        part.geometry.attributes.position.array.every(Number.isFinite)
      ).toBe(true);
  });
});

test('the camera stays above the ground and outside the train', () => {
  const trainScene = sceneAt(straight(0), 1000);
  const orbit = zoomed(dragged(FIRST_ORBIT, 100, -1e4), 1e4);
  trainScene.arrange(1000, orbit, 1);
  expect(trainScene.camera.position.y).toBeGreaterThan(2);
  expect(trainScene.camera.position.length()).toBeGreaterThan(15);
  expect(zoomed(orbit, 0)).toEqual(orbit);
});
