import {
  type Connection,
  endsOfConnection,
  shortName,
  zoneLabel,
} from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { Text } from '@/core/components';
import { useT } from '@/core/i18n';
import { differsFromDevice } from '@/features/train-ui/domain';

/** Names the zones, unless both ends show what the device's clock does. */
export function ZoneNote({
  connection,
}: {
  readonly connection: Connection;
}): ReactNode {
  const t = useT();
  const { dep, arr } = connection;
  const { from, to } = endsOfConnection(connection);
  if (!differsFromDevice(from, dep) && !differsFromDevice(to, arr)) return null;
  const [fromZone, toZone] = [zoneLabel(from, dep), zoneLabel(to, arr)];
  return (
    <Text variant="note" tone="muted">
      {fromZone === toZone
        ? t('connections.oneZone', { zone: fromZone })
        : t('connections.localTimes', {
            from: shortName(from),
            fromZone,
            to: shortName(to),
            toZone,
          })}
    </Text>
  );
}
