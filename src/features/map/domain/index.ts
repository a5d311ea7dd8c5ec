export { createDotSerializer, dotsAt } from './dots';
