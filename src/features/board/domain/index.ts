export { readStart } from './read-start';
