export { createPreferences, type PreferencesStore, type Prefs } from './domain';
export {
  PreferencesProvider,
  usePreferences,
  useSetPreferences,
} from './presentation/preferences-provider';
