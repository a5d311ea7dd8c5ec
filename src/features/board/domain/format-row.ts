import {
  type BoardKind,
  type BoardRow,
  distinct,
  localDay,
  shortName,
  type Train,
  zoneLabel,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import {
  compassPoint,
  expectedAt,
  formatCountdown,
  formatTime,
  sectionsName,
  sentence,
  type TimeTexts,
} from '@/features/train-ui/domain';

export interface RowTexts {
  readonly time: TimeTexts;
  /** "in 12 min", when the train is near. */
  readonly countdown: string | null;
  /** The destinations, or "From" the origins. */
  readonly place: string;
  readonly platform: string | null;
  /** The name, less what its badge says. */
  readonly name: string;
  readonly via: string | null;
  /** "Arrives Philadelphia 4:05 PM", on a board filtered by that station. */
  readonly otherCall: string | null;
  /** "Does not stop here · Heading north", for a passing train. */
  readonly passing: string | null;
  /** Of a request stop or a clock change; else empty. */
  readonly warning: string;
  /** One for each section where their ends differ: "27 to Portland". */
  readonly sections: readonly { text: string; spoken: string }[];
  /** The whole row as one sentence. */
  readonly spoken: string;
}

/** About as many letters as fit beside a badge on a phone. */
const LINE_LETTERS = 32;
/** A status tag's padding, in letters. */
const TAG_LETTERS = 4;

/** Those of the names that together have at most so many letters. */
function fitting(names: readonly string[], letters: number): string[] {
  const kept: string[] = [];
  for (const name of names) {
    if ([...kept, name].join(', ').length <= letters) kept.push(name);
  }
  return kept;
}

function withoutCategory(name: string, { category, kind }: Train): string {
  const said = [category, kind].find((word) =>
    `${name} `.startsWith(`${word} `)
  );
  return category && said ? name.slice(said.length + 1) : name;
}

function formatOtherCall(
  locale: Locale,
  row: BoardRow,
  kind: BoardKind
): { text: string; spoken: string } | null {
  const call = row.sections[0]!.otherCall;
  if (!call || row.withdrawn) return null;
  const day = localDay(row.station, expectedAt(row));
  const { clock, dayMark, spoken } = formatTime(locale, call, day);
  const zone = zoneLabel(call.station, call.time);
  const otherZone = zone !== zoneLabel(row.station, call.time) && zone;
  const at = (...parts: (string | false)[]): string =>
    locale.t(`board.filter.call.${kind}`, {
      station: shortName(call.station),
      time: parts.filter(Boolean).join(' '),
    });
  return { text: at(clock, otherZone, dayMark), spoken: at(spoken, otherZone) };
}

export function formatRow(
  locale: Locale,
  row: BoardRow,
  boardKind: BoardKind,
  now: number
): RowTexts {
  const kind = row.passing?.ends ? 'arrivals' : boardKind;
  const { t, format } = locale;
  const { sections, platform } = row;
  const first = sections[0]!;
  const time = formatTime(locale, row);
  const countdown = formatCountdown(locale, row, now);
  const placesOf = ({ headsign, ends }: typeof first): string[] =>
    headsign ? [headsign] : ends.map(shortName);
  const places = distinct(sections.flatMap(placesOf));
  const place =
    places.length > 1
      ? format.list(places)
      : (first.headsign ?? first.ends[0]!.name);
  const fullName = sectionsName(sections.map(({ train }) => train));
  const name = withoutCategory(fullName, first.train);
  const viaOf = (stops: readonly string[]): string | null =>
    stops.length > 0 ? t('board.via', { stops: stops.join(', ') }) : null;
  const via = row.via.map(shortName);
  const taken =
    name.length + (time.status ? time.status.text.length + TAG_LETTERS : 0);
  // A train known by a name runs seldom, so its row can spare another line.
  const room = first.train.category ? LINE_LETTERS - taken : Infinity;
  const otherCall = formatOtherCall(locale, row, kind);
  const request = row.onRequest && !row.withdrawn && t('train.stops.onRequest');
  const passing = row.passing
    ? [
        t(row.passing.stops ? 'board.passing.stops' : 'board.passing.noStop'),
        t(`three.heading.${compassPoint(row.passing.heading)}`),
      ]
    : [];
  const isSplit = places.length > 1 && sections.length > 1;
  return {
    time,
    countdown: countdown?.text ?? null,
    place: kind === 'departures' ? place : t('board.from', { place }),
    platform:
      platform && !row.withdrawn
        ? `${t('board.platformShort')} ${platform}`
        : null,
    name,
    via: otherCall ? null : viaOf(fitting(via, room)),
    otherCall: otherCall?.text ?? null,
    passing: passing.join(' · ') || null,
    warning: sentence(request, time.pass),
    sections: (isSplit ? sections : []).map((section) => {
      const { number, fullName: spoken } = section.train;
      const named = (train: string): string =>
        t(`board.section.${kind}`, {
          train,
          place: format.list(placesOf(section)),
        });
      return { text: named(number || spoken), spoken: named(spoken) };
    }),
    spoken: sentence(
      t(`board.spoken.${kind}`, { time: time.spoken, train: fullName, place }),
      ...passing,
      countdown?.spoken,
      platform && t('train.platform', { platform }),
      request,
      otherCall?.spoken ?? viaOf(via)
    ),
  };
}
