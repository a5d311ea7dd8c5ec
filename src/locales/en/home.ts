export const home = {
  running: {
    scheduled: {
      one: '{count} train scheduled to be running',
      other: '{count} trains scheduled to be running',
    },
    live: { one: '{count} train running', other: '{count} trains running' },
    none: 'No trains are running now',
    open: 'Open the map',
  },
  routes: {
    heading: 'Saved routes',
    empty: 'Save a route from connection search',
    elsewhere: 'Opens the timetable of {market}',
    gone: '{station} is no longer in the timetable',
    noDepartures: 'No connection in the next {days} days',
    edit: 'Rename or delete {route}',
    editTitle: 'Saved route',
    name: 'Name',
    delete: 'Delete',
  },
} as const;
