import {
  instantOf,
  MINUTE,
  shortName,
  wallClock,
  zoneLabel,
} from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  DateTimeField,
  EmptyState,
  Page,
  Scroll,
  Segments,
  TitleBlock,
} from '@/core/components';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/shell';
import { useNow } from '@/core/time';
import { useLinkParams } from '@/core/use-link-params';
import { TimetableNotices, useMarket, useSnapshot } from '@/features/timetable';
import { MarketGate } from '@/features/train-ui';
import { startOfMinute } from '@/features/train-ui/domain';

import { Options } from './_options';
import { SaveStar } from './_save-star';
import { type Ends, StationFields } from './_station-fields';

/** The stations live in the link, so it can be reloaded and shared. */
export function ConnectionSearchScreen(): ReactNode {
  const t = useT();
  const { market, from, to } = useLinkParams();
  return (
    <MarketGate market={market} title={t('connections.title')}>
      <SearchPage ends={{ from: from || undefined, to: to || undefined }} />
    </MarketGate>
  );
}

function SearchPage({ ends }: { readonly ends: Ends }): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const { timetable } = useSnapshot();
  const now = startOfMinute(useNow(MINUTE));
  const [arriveBy, setArriveBy] = useState(false);
  const [wall, setWall] = useState<number | null>(null);

  const [from, to] = [ends.from, ends.to].map((id) =>
    id === undefined ? undefined : timetable.findStation(id)
  );
  const timed = arriveBy ? to : from;
  const place = timed ?? from ?? to ?? timetable.station(0);
  const at = wall === null ? now : instantOf(place, wall);
  const route = from && to && from !== to ? { from, to } : undefined;

  return (
    <Page title={t('connections.title')}>
      <TitleBlock
        title={t('connections.title')}
        onBack={goBack}
        trailing={route && <SaveStar {...route} />}
      />
      <Scroll>
        <TimetableNotices />
        <StationFields
          ends={ends}
          onChange={(next) => router.setParams({ market: code, ...next })}
        />
        <Segments
          label={t('connections.timeMeans')}
          options={[
            { value: false, label: t('connections.departAfter') },
            { value: true, label: t('connections.arriveBy') },
          ]}
          value={arriveBy}
          onChange={setArriveBy}
        />
        <DateTimeField
          value={wall}
          now={wallClock(place, now)}
          onChange={setWall}
          hint={
            timed &&
            t('board.pickerHint', {
              station: shortName(timed),
              zone: zoneLabel(timed, at),
            })
          }
        />
        {route && (
          <Options
            key={[ends.from, ends.to, wall, arriveBy].join()}
            {...route}
            at={at}
            arriveBy={arriveBy}
            now={now}
          />
        )}
        {!(from && to) && (
          <EmptyState icon="route" title={t('connections.start')} />
        )}
      </Scroll>
    </Page>
  );
}
