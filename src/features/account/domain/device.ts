export { deviceSchema } from '@train-timetable-map/feeds';
