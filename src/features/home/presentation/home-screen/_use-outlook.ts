import { useMemo } from 'react';

import { MINUTE } from '@/core/clock';
import { useLocale } from '@/core/i18n';
import { useNow } from '@/core/time';
import {
  type Connection,
  type ConnectionWords,
  findConnections,
  type SavedRoute,
  SEARCH_DAYS,
  wordConnection,
} from '@/features/connections/domain';
import { useMarket, useSnapshotIfReady } from '@/features/timetable';
import {
  coverageAt,
  type Station,
  wallClock,
} from '@/features/timetable/domain';

const DEPARTURES = 3;

interface Departure {
  readonly connection: Connection;
  /** "Today", "Tomorrow" or a date. */
  readonly day: string;
  readonly words: ConnectionWords;
}

/** What Home can say of a saved route now. */
interface Outlook {
  readonly from?: Station;
  readonly to?: Station;
  readonly departures?: readonly Departure[];
  /** Why there are no departures. */
  readonly note?: string;
}

export function useOutlook(route: SavedRoute): Outlook {
  const locale = useLocale();
  const isActive = useMarket().code === route.marketCode;
  const snapshot = useSnapshotIfReady();
  const now = useNow(MINUTE);
  return useMemo(() => {
    const { t, format } = locale;
    if (!isActive) {
      const market = t(`settings.markets.${route.marketCode}`);
      return { note: t('home.routes.elsewhere', { market }) };
    }
    if (!snapshot) return {};
    const from = snapshot.timetable.findStation(route.fromStationId);
    const to = snapshot.timetable.findStation(route.toStationId);
    if (!from || !to) {
      const station = from ? route.toName : route.fromName;
      return { from, to, note: t('home.routes.gone', { station }) };
    }
    const at = now - (now % MINUTE);
    const departures = findConnections(snapshot, {
      from,
      to,
      at,
      count: DEPARTURES,
    })
      .unwrapOr([])
      .sort((a, b) => a.dep - b.dep)
      .map((connection) => ({
        connection,
        day: format.day(wallClock(from, connection.dep), wallClock(from, now)),
        words: wordConnection(locale, snapshot, connection),
      }));
    if (departures.length > 0) return { from, to, departures };
    const note =
      coverageAt(snapshot.timetable, now) === 'current'
        ? t('home.routes.noDepartures', { days: SEARCH_DAYS })
        : t('connections.none.outside');
    return { from, to, note };
  }, [locale, isActive, snapshot, now, route]);
}
