export { type BoardQuery, buildBoard } from './board';
