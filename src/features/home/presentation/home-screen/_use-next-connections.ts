import {
  callOfLeg,
  type Connection,
  coverageAt,
  DAY,
  incompleteEdgeOfSearch,
  MINUTE,
  nextDepartures,
  SEARCH_DAYS,
  type Station,
  wallClock,
} from '@train-timetable-map/timetable';
import { useMemo } from 'react';

import { useLocale } from '@/core/i18n';
import { useNow } from '@/core/time';
import {
  type ConnectionTexts,
  formatConnection,
  type SavedRoute,
} from '@/features/connections/domain';
import { useMarket, useSnapshotIfReady } from '@/features/timetable';
import {
  formatCountdown,
  formatIncomplete,
  startOfMinute,
} from '@/features/train-ui/domain';

const DEPARTURES = 3;

export interface Departure {
  readonly connection: Connection;
  /** "Today", "Tomorrow" or a date. */
  readonly day: string;
  readonly countdown: ReturnType<typeof formatCountdown>;
  readonly texts: ConnectionTexts;
}

/** What Home can say of a saved route now. */
interface NextConnections {
  readonly from?: Station;
  readonly to?: Station;
  readonly departures?: readonly Departure[];
  /** Why there are no departures, or some may be missing. */
  readonly note?: string;
}

export function useNextConnections(route: SavedRoute): NextConnections {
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
    const query = { from, to, at: startOfMinute(now), count: DEPARTURES };
    const found = nextDepartures(snapshot, query);
    const departures = found.map((connection) => ({
      connection,
      day: format.day(wallClock(from, connection.dep), wallClock(from, now)),
      countdown: formatCountdown(
        locale,
        callOfLeg(snapshot, connection.legs[0]!, 'dep'),
        now,
        DAY
      ),
      texts: formatConnection(locale, snapshot, connection),
    }));
    const coverage = coverageAt(snapshot.timetable, now);
    const edge = incompleteEdgeOfSearch(snapshot.timetable, query, found);
    const noting = (note?: string): NextConnections => ({
      from,
      to,
      departures,
      note,
    });
    if (coverage !== 'current') return noting(t(`map.empty.${coverage}.title`));
    if (edge) return noting(formatIncomplete(locale, edge));
    if (found.length > 0) return noting();
    const none = t('home.routes.noDepartures', { days: SEARCH_DAYS });
    return noting(`${none}. ${t('home.routes.otherWays')}`);
  }, [locale, isActive, snapshot, now, route]);
}
