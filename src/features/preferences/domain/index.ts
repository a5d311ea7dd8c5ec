import { MARKET_CODES } from '@train-timetable-map/timetable';
import * as z from 'zod';

import { createSavedStore, type SavedStore, type Saving } from '@/core/storage';
import { LANGUAGES } from '@/locales';

const schema = z
  .object({
    marketCode: z.enum(MARKET_CODES),
    /** Null follows the device. */
    language: z.enum(LANGUAGES).nullable(),
    notificationsOn: z.boolean(),
  })
  .readonly();

export type Prefs = z.infer<typeof schema>;
export type PreferencesStore = SavedStore<Prefs>;

export function createPreferences(saving: Saving): PreferencesStore {
  return createSavedStore<Prefs>(
    {
      key: 'preferences',
      schema,
      initial: { marketCode: 'US', language: null, notificationsOn: true },
    },
    saving
  );
}
