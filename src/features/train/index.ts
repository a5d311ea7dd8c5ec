export { TrainPanel } from './presentation/train-panel';
export { TrainScreen } from './presentation/train-screen';
