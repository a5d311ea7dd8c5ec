export { TrainPanel } from './presentation/train-panel';
export { TrainScreen } from './presentation/train-screen';
export { View3dScreen } from './presentation/view-3d';
