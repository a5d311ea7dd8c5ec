export { type BoardQuery, buildBoard } from './board';
export { readStart } from './read-start';
