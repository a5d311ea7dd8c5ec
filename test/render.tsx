import { systemClock } from '@train-timetable-map/timetable';
import { Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import type { ComponentType, ReactNode } from 'react';

import { ToastView } from '@/core/shell/toast-view';
import { ClockProvider } from '@/core/time';
import { ToastsProvider } from '@/core/toast';
import { createStars } from '@/features/board/domain/starred-stations';
import { StarsProvider } from '@/features/board/presentation/use-stars';
import {
  createPreferences,
  PreferencesProvider,
  type Prefs,
} from '@/features/preferences';

import { memorySaving } from './memory-storage';

// The router's test library swaps in Reanimated's mock, which lacks this hook.
jest.requireActual('react-native-reanimated/mock').useReducedMotion = () =>
  true;

interface Options {
  /** An ISO instant. From there time moves only with Jest's fake timers. */
  readonly at?: string;
  readonly prefs?: Partial<Prefs>;
  /** Pass the one that your own stores use, to see their toasts. */
  readonly saving?: ReturnType<typeof memorySaving>;
  /** Further routes by file name, such as `'station/[id]'`. */
  readonly routes?: Record<string, ComponentType>;
  readonly url?: string;
  /** Providers around all routes. */
  readonly wrapper?: ComponentType<{ children: ReactNode }>;
}

const Bare = ({ children }: { children: ReactNode }) => children;

/** Shows `ui` at "/" of a real router, inside the services of the core. */
export async function renderScreen(ui: ReactNode, options: Options = {}) {
  const { saving = memorySaving(), wrapper: Wrapper = Bare } = options;
  if (options.at) jest.useFakeTimers({ now: new Date(options.at) });
  const preferences = createPreferences(saving);
  await preferences.update((prefs) => ({ ...prefs, ...options.prefs }));
  const stars = createStars(saving);

  const Layout = () => (
    <ClockProvider value={systemClock}>
      <ToastsProvider value={saving.toasts}>
        <PreferencesProvider value={preferences}>
          <StarsProvider value={stars}>
            <Wrapper>
              <Stack screenOptions={{ headerShown: false }} />
              <ToastView />
            </Wrapper>
          </StarsProvider>
        </PreferencesProvider>
      </ToastsProvider>
    </ClockProvider>
  );
  const view = renderRouter(
    { _layout: Layout, index: () => <>{ui}</>, ...options.routes } as never,
    { initialUrl: options.url ?? '/' }
  );
  await act(async () => {});
  return { ...view, ...saving, preferences, stars };
}
