import {
  type BoardFilter,
  type BoardKind,
  shortName,
  type Station,
} from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, RoundButton } from '@/core/components';
import { useT } from '@/core/i18n';
import { useOpenLink } from '@/core/shell';
import { space, wrappingRow } from '@/core/theme';
import { useMarket, useSnapshot } from '@/features/timetable';
import { withQuery } from '@/features/timetable/domain';
import { kindLabel } from '@/features/train-ui/domain';

import { isFiltered, toggleKind } from '../../domain/filter';
import { StarButton } from '../star-button';
import { FilterDialog } from './_filter-dialog';

interface Props {
  readonly station: Station;
  readonly kind: BoardKind;
  readonly filter: BoardFilter;
  readonly shareButton: ReactNode;
  readonly onFilter: (filter: BoardFilter) => void;
}

/** The buttons above the rows, and a chip for each part of the filter. */
export function BoardActions({
  station,
  kind,
  filter,
  shareButton,
  onFilter,
}: Props): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const openLink = useOpenLink();
  const url = useSnapshot().timetable.urlOf(station);
  const [isFiltering, setFiltering] = useState(false);
  const { otherStation, trainKinds, withThrough } = filter;
  const to = kind === 'departures' ? otherStation?.id : undefined;
  return (
    <>
      <View style={styles.buttons}>
        <Button
          kind="link"
          icon="filter"
          label={t('board.filter.open')}
          onPress={() => setFiltering(true)}
        />
        <Button
          kind="link"
          label={t('board.planTrip')}
          onPress={() =>
            router.push(
              withQuery('/connections', { market: code, from: station.id, to })
            )
          }
          style={styles.plan}
        />
        {url ? (
          <RoundButton
            kind="bare"
            role="link"
            icon="external"
            tone="accent"
            label={t('board.stationPage')}
            onPress={() => openLink(url)}
          />
        ) : null}
        {shareButton}
        <StarButton station={station} />
      </View>
      {(isFiltered(filter) || withThrough) && (
        <View style={wrappingRow}>
          {withThrough && (
            <Chip
              isChosen
              label={t('board.filter.through')}
              onPress={() => onFilter({ ...filter, withThrough: false })}
            />
          )}
          {otherStation && (
            <Chip
              isChosen
              label={t(`board.filter.station.${kind}`, {
                station: shortName(otherStation),
              })}
              onPress={() => onFilter({ ...filter, otherStation: undefined })}
            />
          )}
          {trainKinds?.map((trainKind) => (
            <Chip
              key={trainKind}
              isChosen
              label={kindLabel(trainKind, t)}
              onPress={() => onFilter(toggleKind(filter, trainKind))}
            />
          ))}
        </View>
      )}
      {isFiltering && (
        <FilterDialog
          station={station}
          kind={kind}
          initial={filter}
          onClose={(chosen) => {
            setFiltering(false);
            onFilter(chosen);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.sm,
  },
  plan: { flexShrink: 1, marginRight: 'auto', paddingVertical: 0 },
});
