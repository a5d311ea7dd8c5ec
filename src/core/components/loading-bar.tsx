import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useT } from '../i18n';
import { duration, radius, space, themedStyles, useColors } from '../theme';

interface Props {
  /** From 0 to 1. Without it the bar shimmers. */
  readonly progress?: number;
  readonly label?: string;
}

export function LoadingBar({ progress, label }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const percent =
    progress === undefined ? undefined : Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={label ?? t('common.loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {percent === undefined ? (
        <Shimmer />
      ) : (
        <View style={[styles.fill, { width: `${percent}%` }]} />
      )}
    </View>
  );
}

function Shimmer(): ReactNode {
  const { primary, accent } = useColors();
  const styles = useStyles();
  const phase = useSharedValue(0);
  useEffect(() => {
    // Reanimated holds still where the system asks for reduced motion.
    phase.set(
      withRepeat(withTiming(1, { duration: duration.shimmer }), -1, true)
    );
    return () => cancelAnimation(phase);
  }, [phase]);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${phase.get() * 100}%` }],
  }));
  return (
    <Animated.View style={[styles.half, slide]}>
      <LinearGradient
        colors={[primary, accent]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.fill}
      />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.block,
    overflow: 'hidden',
  },
  half: { width: '50%' },
  fill: {
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
