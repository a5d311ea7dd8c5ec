export { SettingsScreen } from './presentation/settings-screen';
export { SourcesScreen } from './presentation/sources-screen';
