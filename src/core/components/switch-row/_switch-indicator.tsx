import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useColors } from '../../theme';

const INERT = { pointerEvents: 'none' } as const;

/** Only shows the state: the row around it takes the tap. */
export function SwitchIndicator({
  isOn,
}: {
  readonly isOn: boolean;
}): ReactNode {
  return (
    <View aria-hidden style={INERT}>
      <Switch value={isOn} trackColor={{ true: useColors().primary }} />
    </View>
  );
}
