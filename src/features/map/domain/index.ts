export { createDotSerializer } from './dots';
