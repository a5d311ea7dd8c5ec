import type { IncompleteEdge } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { space } from '@/core/theme';

import { formatIncomplete } from '../domain/format-incomplete';

interface Props {
  readonly edge: IncompleteEdge | null;
}

/** Heads a list of trains from which some may be missing. */
export function IncompleteNotice({ edge }: Props): ReactNode {
  const locale = useLocale();
  if (!edge) return null;
  return (
    <View style={styles.notice}>
      <Banner
        icon="calendar"
        tone="warning"
        text={formatIncomplete(locale, edge)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: space.xs } });
