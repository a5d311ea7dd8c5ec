import ICAL from 'ical.js';

export interface CalendarEvent {
  /** Importing an event again replaces the one with this id. */
  readonly uid: string;
  readonly summary: string;
  readonly description: string;
  readonly location: string;
  readonly url: string;
  readonly start: number;
  readonly end: number;
}

const utc = (instant: number): ICAL.Time =>
  ICAL.Time.fromJSDate(new Date(instant * 1000), true);

/** The text of an .ics file with the one event. */
export function calendarFileOf(
  { start, end, ...texts }: CalendarEvent,
  now: number
): string {
  const event = new ICAL.Component('vevent');
  for (const [name, text] of Object.entries(texts)) {
    // The library escapes line feeds, but not carriage returns.
    event.addPropertyWithValue(name, text.replace(/\r\n?/g, '\n'));
  }
  event.addPropertyWithValue('dtstamp', utc(now));
  event.addPropertyWithValue('dtstart', utc(start));
  if (end > start) event.addPropertyWithValue('dtend', utc(end));
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Train Timetable Map//EN');
  calendar.addSubcomponent(event);
  return `${calendar.toString()}\r\n`;
}
