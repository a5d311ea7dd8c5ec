export const search = {
  title: 'Search',
  prompt: 'Search trains and stations',
  by: {
    label: 'Search by',
    number: 'Train number',
    route: 'Route',
    station: 'Station',
  },
  placeholder: {
    number: 'Train number',
    route: 'Route name, or its two ends',
    station: 'Station, city or code',
  },
  busiest: 'Busiest stations',
  keepTyping: 'Type at least 2 characters',
  oneDigit: 'For train {digit}, type “0{digit}” or “#{digit}”.',
  noMatches: 'No matches in {market}',
  noMatchesHint: 'Check the spelling, or choose another country in Settings.',
  /** Offered when the text matches under another segment. */
  tryBy: {
    number: 'Show matching trains',
    route: 'Show matching routes',
    station: 'Show matching stations',
  },
  /** `{day}` is like "Today" or "Wed, Jan 6". */
  run: {
    next: 'Next run: {day}, {time}',
    current: 'Current run: {day}, {time}',
    last: 'Last run: {day}, {time}',
  },
  connections: {
    title: 'Find a connection',
    subtitle: 'Direct, or with one change',
  },
  recent: 'Recent stations',
  fromTown: '{distance} km from {town}',
} as const;
