export { fitFrame, type MiniMapFrame, pathOf } from './mini-map-frame';
