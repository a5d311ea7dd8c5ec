import {
  distinct,
  type LatLon,
  metresBetween,
  nearestStations,
  type Station,
} from '@train-timetable-map/timetable';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { useLocale } from '@/core/i18n';
import { useStarredStations } from '@/features/board';
import {
  useFix,
  useLocationAccess,
  useLocationStore,
} from '@/features/location';
import { useSnapshot } from '@/features/timetable';
import { formatDistance } from '@/features/train-ui/domain';

import { StationSection } from './station-section';
import { useRecentStations } from './use-search';

const NEAREST = 3;
const MOST_UNDER_FIELD = 3;
const MOST_ON_PAGE = 5;

/** Never asks for the permission. The last place stays while a newer is sought. */
function usePlace(): LatLon | undefined {
  const { locate } = useLocationStore();
  const access = useLocationAccess();
  const fix = useFix();
  const [settled, setSettled] = useState(fix);
  if (fix !== settled && fix.status !== 'searching') setSettled(fix);
  useFocusEffect(
    useCallback(() => {
      if (access === 'granted') void locate();
    }, [access, locate])
  );
  return settled.status === 'found' ? settled.place : undefined;
}

interface Props {
  /** The other end of the journey. */
  readonly except?: Station;
  /** Under a form's field. */
  readonly small?: boolean;
  readonly onPick: (station: Station) => void;
}

/** What an empty field offers: starred, recent and nearest stations. */
export function OfferedStations({ except, ...rows }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { timetable } = useSnapshot();
  const shown = (stations: Station[]): Station[] =>
    distinct(stations)
      .filter((station) => station !== except)
      .slice(0, rows.small ? MOST_UNDER_FIELD : MOST_ON_PAGE);
  const starred = shown(useStarredStations());
  const recent = shown(
    useRecentStations().filter((station) => !starred.includes(station))
  );
  const place = usePlace();
  const nearest = useMemo(
    () => (place ? nearestStations(timetable, place, NEAREST) : []),
    [timetable, place]
  );
  return (
    <>
      <StationSection
        title={t('board.star.heading')}
        stations={starred}
        {...rows}
      />
      <StationSection title={t('search.recent')} stations={recent} {...rows} />
      {place && (
        <StationSection
          title={t('map.nearby.title')}
          stations={shown(nearest.map(({ station }) => station))}
          subtitleOf={(station) =>
            formatDistance(locale, metresBetween(place, station))
          }
          {...rows}
        />
      )}
    </>
  );
}
