import {
  changeOf,
  type Connection,
  endsOfConnection,
  findConnection,
  localDay,
  ridesOf,
  wallClock,
} from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { Fragment, type ReactNode, useMemo } from 'react';

import {
  Banner,
  EmptyState,
  IconBadge,
  Page,
  Row,
  Scroll,
  TitleBlock,
} from '@/core/components';
import { useLocale, useT } from '@/core/i18n';
import { goBack } from '@/core/shell';
import { useLinkParams } from '@/core/use-link-params';
import { TimetableNotices, useSnapshot } from '@/features/timetable';
import { MarketGate } from '@/features/train-ui';
import { formatJourney } from '@/features/train-ui/domain';

import {
  formatConnection,
  formatDisruption,
} from '../../domain/format-connection';
import { ZoneNote } from '../zone-note';
import { RideCard } from './_ride-card';

/** The link names the legs, so nothing is searched again and delays stay live. */
export function ConnectionDetailsScreen(): ReactNode {
  const title = useT()('connections.details.title');
  const { market, id = '' } = useLinkParams();
  return (
    <MarketGate market={market} title={title}>
      <Page title={title}>
        <NamedConnection id={id} />
      </Page>
    </MarketGate>
  );
}

function NamedConnection({ id }: { readonly id: string }): ReactNode {
  const t = useT();
  const snapshot = useSnapshot();
  const connection = useMemo(
    () => findConnection(snapshot, id),
    [snapshot, id]
  );
  if (connection) return <Details connection={connection} />;
  return (
    <>
      <TitleBlock title={t('connections.details.title')} onBack={goBack} />
      <EmptyState
        icon="route"
        title={t('connections.details.gone.title')}
        message={t('connections.details.gone.message')}
        action={{
          label: t('connections.details.searchAgain'),
          onPress: () => router.replace('/connections'),
        }}
      />
    </>
  );
}

function Details({
  connection,
}: {
  readonly connection: Connection;
}): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const snapshot = useSnapshot();
  const rides = useMemo(
    () => ridesOf(snapshot, connection),
    [snapshot, connection]
  );
  const { dep } = connection;
  const { from, to } = endsOfConnection(connection);
  const { summary } = formatConnection(locale, snapshot, connection);
  const disruption = formatDisruption(locale, snapshot, connection);
  const change = changeOf(connection);
  return (
    <>
      <TitleBlock
        title={formatJourney(t, { from, to })}
        subtitle={`${format.date(wallClock(from, dep))} · ${summary}`}
        onBack={goBack}
      />
      <Scroll>
        <TimetableNotices />
        {disruption ? (
          <Banner icon="warning" tone="danger" text={disruption} />
        ) : null}
        <ZoneNote connection={connection} />
        {rides.map((ride, index) => (
          <Fragment key={index}>
            {ride.staysAboard && (
              <Row
                leading={<IconBadge icon="check" />}
                title={t('connections.details.stayAboard')}
                subtitle={t('connections.details.continuesAs', {
                  train: ride.trainRun.train.fullName,
                })}
              />
            )}
            {index > 0 && !ride.staysAboard && change && (
              <Row
                testID="change"
                leading={<IconBadge icon="swap" tone="accent" />}
                title={t('connections.details.change', {
                  station: change.station.name,
                })}
                subtitle={t('connections.details.wait', {
                  duration: format.duration(Math.max(0, change.waitSec)),
                })}
              />
            )}
            <RideCard ride={ride} baseDay={localDay(from, dep)} />
          </Fragment>
        ))}
      </Scroll>
    </>
  );
}
