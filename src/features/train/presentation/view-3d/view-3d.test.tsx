import { act, screen } from '@testing-library/react-native';
import { findRun, trainRunOf } from '@train-timetable-map/timetable';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { ErrorBoundary, Text } from '@/core/components';
import { TimetableGate, TimetableProvider } from '@/features/timetable';

import { importFixture } from '../../../../../test/feed-builder';
import { readyTimetableStore } from '../../../../../test/ready-timetable';
import { renderScreen } from '../../../../../test/render';
import SceneView from './_scene-view';

// Jest has no GL, so the phone's canvas gives way to one that runs on demand.
const mockGl = {
  render: jest.fn(),
  debug: {},
  domElement: { addEventListener() {}, removeEventListener() {} },
};
let mockFrame;
let mockCanvasProps;
jest.mock('@react-three/fiber/native', () => ({
  Canvas: (props) => (mockCanvasProps = props).children,
  useThree: (select) => select({ gl: mockGl }),
  useFrame: (frame) => (mockFrame = frame),
}));

function draw() {
  act(() => mockFrame({ size: { width: 390, height: 844 } }, 0.016));
  return mockGl.render.mock.lastCall[1].position.clone();
}

beforeEach(async () => {
  mockGl.render.mockReset();
  const timetable = await importFixture({
    trips: [{ number: '48', calls: 'A 10:00, B 10:10' }],
  });
  const snapshot = { timetable, live: null };
  const run = findRun(timetable, { trainId: '48', serviceDate: '2026-02-11' });
  await renderScreen(
    <TimetableProvider value={readyTimetableStore(snapshot)}>
      <TimetableGate>
        <ErrorBoundary fallback={<Text>Fallback</Text>}>
          <SceneView trainRun={trainRunOf(snapshot, run)} />
        </ErrorBoundary>
      </TimetableGate>
    </TimetableProvider>,
    { at: '2026-02-11T15:05:00Z' }
  );
});

test('the train moves with the clock', () => {
  const before = draw();
  expect(screen.getByText('Heading east')).toBeTruthy();
  jest.setSystemTime(Date.now() + 6000);
  expect(draw().x - before.x).toBeCloseTo(100, 0);
});

test('an unchanged picture is not drawn again at once', () => {
  draw();
  draw();
  expect(mockGl.render).toHaveBeenCalledTimes(1);
});

test('a drag turns the camera and a pinch brings it closer', () => {
  expect(mockCanvasProps.pointerEvents).toBe('none');
  const first = draw();
  const gesture = (id, start, change) =>
    fireGestureHandler(getByGestureTestId(id), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...change },
      { state: State.END, ...change },
    ]);
  gesture('orbit-drag', { translationX: 0 }, { translationX: -200 });
  const turned = draw();
  expect(Math.sign(turned.z)).toBe(-Math.sign(first.z));
  gesture('orbit-pinch', { scale: 1 }, { scale: 1.5 });
  expect(draw().z).toBeCloseTo(turned.z / 1.5);
});

test('a throw while drawing reaches the error boundary', () => {
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  mockGl.render.mockImplementation(() => {
    throw new Error('GL');
  });
  draw();
  expect(screen.getByText('Fallback')).toBeTruthy();
  report.mockRestore();
});
