export const map = {
  location: {
    use: 'Use my location',
    askable: 'Find the stations nearest to you',
    granted: 'On. Your location stays on this device.',
    blocked: 'Off. Allow location in the settings.',
    blockedInBrowser: 'Off. Allow location in your browser’s site settings.',
  },
} as const;
