import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Press, RoundButton, Text } from '@/core/components';
import { useT } from '@/core/i18n';
import { radius, size, space } from '@/core/theme';
import { ZoneNote } from '@/features/connections';
import { type SavedRoute, searchPath } from '@/features/connections/domain';
import { sentence } from '@/features/train-ui/domain';

import { DepartureRow } from './_departure-row';
import { RouteDialog } from './_route-dialog';
import { useNextConnections } from './_use-next-connections';

export function RouteRow({ route }: { readonly route: SavedRoute }): ReactNode {
  const t = useT();
  const [isEditing, setEditing] = useState(false);
  const { from, to, departures = [], note } = useNextConnections(route);
  const ends = {
    from: from?.name ?? route.fromName,
    to: to?.name ?? route.toName,
  };
  const direction = `${ends.from} → ${ends.to}`;
  const spoken = t('train.journey', ends);
  return (
    <View testID="saved-route">
      <Press
        aria-label={sentence(
          route.label,
          spoken,
          note,
          ...departures.map(({ day, countdown, texts }) =>
            sentence(day, countdown?.spoken, texts.spoken)
          )
        )}
        onPress={() => router.push(searchPath(route))}
        onLongPress={() => setEditing(true)}
        style={styles.route}
      >
        <View style={styles.names}>
          <Text variant="headline">{route.label || direction}</Text>
          {route.label ? (
            <Text variant="detail" tone="muted">
              {direction}
            </Text>
          ) : null}
        </View>
        {departures.map((departure) => (
          <DepartureRow key={departure.connection.id} {...departure} />
        ))}
        {departures[0] && <ZoneNote connection={departures[0].connection} />}
        {note ? (
          <Text variant="detail" tone="muted">
            {note}
          </Text>
        ) : null}
      </Press>
      <RoundButton
        icon="more"
        kind="bare"
        tone="muted"
        label={t('home.routes.edit', { route: route.label || spoken })}
        onPress={() => setEditing(true)}
        style={styles.more}
      />
      {isEditing && (
        <RouteDialog
          route={route}
          direction={direction}
          onClose={() => setEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  route: {
    gap: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  names: { gap: space.hair, paddingRight: size.target - space.sm },
  more: { position: 'absolute', top: 0, right: -space.md },
});
