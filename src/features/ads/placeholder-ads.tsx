import { okAsync } from 'neverthrow';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/core/components';
import { useT } from '@/core/i18n';
import { radius, space, themedStyles } from '@/core/theme';

import type { AdSource } from './ad-slot';

/** The height of a standard mobile banner. */
const BANNER_HEIGHT = 50;

function Placeholder(): ReactNode {
  const t = useT();
  return (
    <View style={useStyles().frame}>
      <Text variant="caption" tone="muted">
        {t('common.advertisement')}
      </Text>
    </View>
  );
}

/** An empty frame where a network's banner would be. It contacts nobody. */
export const placeholderAds: AdSource = { load: () => okAsync(Placeholder) };

const useStyles = themedStyles((colors) => ({
  frame: {
    minHeight: BANNER_HEIGHT,
    marginBottom: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.hairline,
  },
}));
