export const home = {
  running: {
    count: { one: '{count} train running', other: '{count} trains running' },
    none: 'No trains are running now',
    open: 'Open the map',
    /** In place of `open` where there is no live data. */
    scheduled: 'As scheduled. Open the map',
    noneKnown: 'No running trains are known',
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
    otherWays: 'Tap to look for other ways.',
  },
} as const;
