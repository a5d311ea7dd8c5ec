export { createDotPainter, dotsAt } from './dots';
