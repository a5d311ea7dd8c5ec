// Hermes has no workers, so a phone imports in short slices of its one thread.
export { packZips } from '@train-timetable-map/feeds';
