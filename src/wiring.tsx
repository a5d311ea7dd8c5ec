import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  type Clock,
  systemClock,
  withLive,
} from '@train-timetable-map/timetable';
import { randomUUID } from 'expo-crypto';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { deviceLocale, type Locale } from '@/core/i18n';
import { keepAppOffline } from '@/core/offline/keep-app-offline';
import { ClockProvider } from '@/core/time';
import { createToasts, type Toasts, ToastsProvider } from '@/core/toast';
import {
  type Account,
  AccountProvider,
  createAccount,
  createHttpRegistry,
  createLocalAuth,
  getPushToken,
} from '@/features/account';
import { AdsProvider, placeholderAds } from '@/features/ads';
import { createStars, StarsProvider, type StarsStore } from '@/features/board';
import {
  createSavedRoutes,
  SavedRoutesProvider,
  type SavedRoutesStore,
} from '@/features/connections';
import {
  createFollows,
  createNotifier,
  defineBackgroundCheck,
  type Follows,
  FollowsProvider,
} from '@/features/follow';
import {
  createLocationStore,
  deviceLocator,
  LocationProvider,
  type LocationStore,
} from '@/features/location';
import {
  createPreferences,
  PreferencesProvider,
  type PreferencesStore,
} from '@/features/preferences';
import {
  createRecentStations,
  SearchProvider,
  type SearchServices,
} from '@/features/search';
import {
  createAppStatus,
  createDeviceRepository,
  createTimetableStore,
  TimetableProvider,
  type TimetableStore,
  yieldThread,
} from '@/features/timetable';

interface Services {
  readonly clock: Clock;
  readonly toasts: Toasts;
  readonly preferences: PreferencesStore;
  readonly timetable: TimetableStore;
  readonly location: LocationStore;
  readonly account: Account;
  readonly follows: Follows;
  readonly savedRoutes: SavedRoutesStore;
  readonly stars: StarsStore;
  readonly search: SearchServices;
}

/** The one place that knows which implementation stands behind each service. */
function buildServices(): Services {
  const clock = systemClock;
  const toasts = createToasts();
  const saving = { storage: AsyncStorage, toasts };
  const preferences = createPreferences(saving);
  const locale = (): Locale =>
    deviceLocale(preferences.getState().data.language);

  const repository = createDeviceRepository(clock);
  const appStatus = createAppStatus();
  const timetable = createTimetableStore({
    repository,
    appStatus,
    clock,
    toasts,
  });

  const registryUrl = process.env.EXPO_PUBLIC_REGISTRY_URL;
  const account = createAccount({
    ...saving,
    auth: createLocalAuth(),
    registry: registryUrl ? createHttpRegistry(registryUrl) : null,
    getPushToken,
  });

  const follows = createFollows({
    ...saving,
    clock,
    notifier: createNotifier(() => locale().t('follow.heading')),
    ready: Promise.all([preferences.loaded, account.loaded]),
    recipient: () => ({
      accountId: account.getState().data.accountId,
      notificationsOn: preferences.getState().data.notificationsOn,
    }),
    locale,
    shownSnapshot(code) {
      const state = timetable.getState();
      const isShown = state.status === 'ready' && state.market.code === code;
      return isShown && appStatus.isForeground() ? state.snapshot : null;
    },
    async fetchSnapshot(code) {
      const cached = await repository.readCached(code);
      if (!cached) return null;
      return withLive(cached, await repository.readLive(code, cached));
    },
  });

  const location = createLocationStore(deviceLocator);
  const savedRoutes = createSavedRoutes({
    ...saving,
    clock,
    newId: randomUUID,
  });
  return {
    clock,
    toasts,
    preferences,
    timetable,
    location,
    account,
    follows,
    savedRoutes,
    stars: createStars(saving),
    search: { recents: createRecentStations(saving), yieldThread },
  };
}

/** The screens and the background check share one graph, and so one cache lock. */
const app = buildServices();

defineBackgroundCheck(app.follows.refresh);

function showMarket(): void {
  const { status, data } = app.preferences.getState();
  if (status === 'ready') app.timetable.select(data.marketCode);
}

// The cache is read while the router is still starting.
void app.preferences.loaded.then(showMarket);

// The app's own files wait, so that a first timetable has the connection to itself.
const stopWaiting = app.timetable.subscribe(({ status }) => {
  if (status === 'loading') return;
  stopWaiting();
  keepAppOffline(app.toasts);
});

/** Starts the work that goes on while there are screens. Returns how to stop. */
function start(): () => void {
  const unsubscribe = app.preferences.subscribe(showMarket);
  showMarket();
  void app.account.flush();
  return () => {
    unsubscribe();
    app.timetable.stop();
    app.account.stop();
  };
}

export function Wiring({ children }: PropsWithChildren): ReactNode {
  useEffect(() => start(), []);
  return (
    <ClockProvider value={app.clock}>
      <ToastsProvider value={app.toasts}>
        <PreferencesProvider value={app.preferences}>
          <TimetableProvider value={app.timetable}>
            <LocationProvider value={app.location}>
              <AccountProvider value={app.account}>
                <FollowsProvider value={app.follows}>
                  <SavedRoutesProvider value={app.savedRoutes}>
                    <StarsProvider value={app.stars}>
                      <AdsProvider value={placeholderAds}>
                        <SearchProvider value={app.search}>
                          {children}
                        </SearchProvider>
                      </AdsProvider>
                    </StarsProvider>
                  </SavedRoutesProvider>
                </FollowsProvider>
              </AccountProvider>
            </LocationProvider>
          </TimetableProvider>
        </PreferencesProvider>
      </ToastsProvider>
    </ClockProvider>
  );
}
