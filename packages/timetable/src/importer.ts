// What needs the parsers or the zone database. `loadImporter` gives it.
export { importTimetable, readSchedule } from './import/import-timetable';
export { writePackedMirror } from './mirror/packed-member';
export { writeMirror } from './mirror/write-mirror';
export { PROFILES } from './profiles/profiles';
export { packRailLines } from './track/rail/rail-lines';
export { packOsmLines } from './track/osm/pack-osm';
