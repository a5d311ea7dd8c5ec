import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useState } from 'react';

import { type Clock, systemClock } from '@/core/clock';
import { ClockProvider } from '@/core/time';
import { createToasts, type Toasts, ToastsProvider } from '@/core/toast';
import {
  createPreferences,
  PreferencesProvider,
  type PreferencesStore,
} from '@/features/preferences';

interface Services {
  readonly clock: Clock;
  readonly toasts: Toasts;
  readonly preferences: PreferencesStore;
}

/** The one place that knows which implementation stands behind each service. */
function buildServices(): Services {
  const toasts = createToasts();
  const saving = { storage: AsyncStorage, toasts };
  return { clock: systemClock, toasts, preferences: createPreferences(saving) };
}

export function Wiring({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const [services] = useState(buildServices);
  return (
    <ClockProvider value={services.clock}>
      <ToastsProvider value={services.toasts}>
        <PreferencesProvider value={services.preferences}>
          {children}
        </PreferencesProvider>
      </ToastsProvider>
    </ClockProvider>
  );
}
