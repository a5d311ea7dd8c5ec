import {
  alertsForStation,
  alertsForTrain,
  type AlertTexts,
  alertTexts,
  type ServiceAlert,
  type Station,
  type TrainRun,
} from '@train-timetable-map/timetable';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button, Icon, Press, Text } from '@/core/components';
import { useLocale, useT } from '@/core/i18n';
import { useOpenLink } from '@/core/shell';
import { radius, size, space, themedStyles } from '@/core/theme';
import { useSnapshot } from '@/features/timetable';

/** More would push the trains off the screen. */
const SHOWN_AT_FIRST = 2;

export function TrainAlerts({
  trainRun,
}: {
  readonly trainRun: TrainRun;
}): ReactNode {
  const snapshot = useSnapshot();
  const alerts = useMemo(
    () => alertsForTrain(snapshot, trainRun),
    [snapshot, trainRun]
  );
  return alerts.length > 0 && <AlertList alerts={alerts} />;
}

export function StationAlerts({
  station,
  at,
}: {
  readonly station: Station;
  readonly at: number;
}): ReactNode {
  const snapshot = useSnapshot();
  const alerts = useMemo(
    () => alertsForStation(snapshot, station, at),
    [snapshot, station, at]
  );
  return alerts.length > 0 && <AlertList alerts={alerts} />;
}

function AlertList({
  alerts,
}: {
  readonly alerts: readonly ServiceAlert[];
}): ReactNode {
  const { t, language } = useLocale();
  const [showsAll, setShowsAll] = useState(false);
  const all = useMemo(() => alertTexts(alerts, language), [alerts, language]);
  const shown = showsAll ? all : all.slice(0, SHOWN_AT_FIRST);
  return (
    <View style={useStyles().list}>
      {shown.map((texts) => (
        <AlertCard key={texts.header + texts.description} {...texts} />
      ))}
      {shown.length < all.length && (
        <Button
          kind="link"
          label={t('timetable.alerts.showAll', { total: all.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

function AlertCard({ header, description, url }: AlertTexts): ReactNode {
  const t = useT();
  const styles = useStyles();
  const openLink = useOpenLink();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.card}>
      <Press
        aria-label={t('timetable.alerts.spoken', { text: header })}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.header}
      >
        <Icon name="warning" size={size.iconSmall} tone="warning" />
        <Text
          variant="note"
          strong
          numberOfLines={isOpen ? undefined : 2}
          style={styles.title}
        >
          {header}
        </Text>
        <Icon
          name={isOpen ? 'chevronUp' : 'chevronDown'}
          size={size.iconSmall}
          tone="warning"
        />
      </Press>
      {isOpen && description !== '' && (
        <Text variant="note" style={styles.description}>
          {description}
        </Text>
      )}
      {isOpen && url !== null && (
        <Press role="link" onPress={() => openLink(url)} style={styles.header}>
          <Icon name="external" size={size.iconSmall} tone="warning" />
          <Text variant="note" tone="warning" strong style={styles.title}>
            {t('timetable.alerts.openPage')}
          </Text>
        </Press>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: space.xs, paddingTop: space.xs },
  card: {
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.tint.warning,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1, marginVertical: space.sm },
  description: {
    paddingLeft: size.iconSmall + space.sm,
    paddingBottom: space.sm,
  },
}));
