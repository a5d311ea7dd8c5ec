export const follow = {
  follow: 'Follow',
  unfollow: 'Unfollow',
  unfollowTrain: 'Unfollow {train}',
  bell: 'Notify me about this train',
  heading: 'Followed trains',
  journey: '{origin} to {destination}',
  departure: 'Departure {date}, {time}',
  notRunning: 'No longer in the timetable',
  reminderAt: 'Reminder on {date} at {time}, local time at {origin}.',
  tooLate: 'The time for a reminder before departure has passed.',
  switchedOff: 'Notifications are switched off in Settings.',
  denied: 'Notifications are not allowed for this app.',
  deniedInBrowser:
    'Notifications are blocked. Allow them in your browser’s settings for this site.',
  openSettings: 'Open settings',
  failed: 'Notifications for your followed trains could not be set.',
  reminder: 'Scheduled to leave {origin} at {time} for {destination}.',
  delayed: {
    one: 'Running {count} minute late. Expected at {station} at {time}.',
    other: 'Running {count} minutes late. Expected at {station} at {time}.',
  },
  cancelled: 'The {time} from {origin} is cancelled.',
  undo: 'Undo',
  unfollowed: 'No longer following {train}',
  allow: 'Allow',
  mayComeLate:
    'Allow “Alarms & reminders”, or a reminder may come after the train has left.',
} as const;
