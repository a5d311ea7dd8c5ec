import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync, useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { font } from '../theme';
import { COLORS } from '../theme/colors';
import { SchemeContext } from '../theme/use-theme';
import { ScreenCrash } from './crash-screen';
import { useDocumentLanguage } from './document';
import { ToastView } from './toast-view';

const FONTS = {
  [font.regular]: Inter_400Regular,
  [font.strong]: Inter_600SemiBold,
};

/** Starts early what the shell waits for. The shell deals with a failure. */
export const loadFonts = (): void => void loadAsync(FONTS).catch(() => null);

/** The stack of screens, with what all of them share. */
export function AppShell({ children }: PropsWithChildren): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const backgroundColor = COLORS[scheme].background;
  const animation = useReducedMotion() ? 'none' : 'default';
  const [hasFonts, fontFailure] = useFonts(FONTS);
  useDocumentLanguage();
  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  // The router keeps the splash screen up until the stack is there.
  if (!hasFonts && !fontFailure) return null;
  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView>
        <StatusBar style="auto" />
        <Stack
          unstable_screenErrorBoundary={ScreenCrash}
          screenOptions={{
            headerShown: false,
            animation,
            contentStyle: { backgroundColor },
          }}
        />
        {children}
        <ToastView />
      </GestureHandlerRootView>
    </SchemeContext>
  );
}
