import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { Icon, Press, Text } from '../components';
import { useT } from '../i18n';
import {
  radius,
  size,
  space,
  themedStyles,
  useIsShortLandscape,
} from '../theme';

/** By route name. Each tab shares its name with its icon and its label. */
const TABS = {
  index: 'home',
  map: 'map',
  search: 'search',
  settings: 'settings',
} as const;

export function TabLayout(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The bar keeps clear of the home indicator, so its screens need not.
  const aboveBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={aboveBar}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, sceneStyle: styles.scene }}
        tabBar={(props) => <TabBar {...props} insets={insets} />}
      >
        {Object.keys(TABS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name, params }, index) => (
          <Tab
            key={key}
            name={name}
            params={params}
            isCurrent={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  readonly name: string;
  readonly params?: object;
  readonly isCurrent: boolean;
}

/** The bar renders at each step within a tab too, and its buttons need not. */
const Tab = memo(function Tab({
  name,
  params,
  isCurrent,
  navigation,
}: TabProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const isShort = useIsShortLandscape();
  const tab = TABS[name as keyof typeof TABS];
  const tone = isCurrent ? 'primary' : 'muted';
  return (
    <Press
      role="tab"
      aria-selected={isCurrent}
      onPress={() => navigation.navigate(name, params)}
      style={[styles.tab, isShort && styles.shortTab]}
    >
      <View
        style={[
          styles.pill,
          isShort && styles.shortPill,
          isCurrent && styles.current,
        ]}
      >
        <Icon name={tab} tone={tone} />
      </View>
      <Text
        variant="caption"
        tone={tone}
        strong={isCurrent}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`common.tabs.${tab}`)}
      </Text>
    </Press>
  );
});

const useStyles = themedStyles((colors) => ({
  scene: { backgroundColor: colors.background },
  bar: {
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.page },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: space.hair,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.control,
  },
  shortTab: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xs,
    paddingTop: space.xs,
  },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  shortPill: { paddingHorizontal: space.sm },
  current: { backgroundColor: colors.tint.primary },
}));
