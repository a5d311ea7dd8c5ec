import { requireOptionalNativeModule } from 'expo';
import { Linking } from 'react-native';

/** Android only, in modules/phone-system. iOS always delivers on time. */
interface ExactAlarms {
  readonly areAllowed: () => boolean;
  readonly openSettings: () => Promise<void>;
}

const exactAlarms = (): ExactAlarms | null =>
  requireOptionalNativeModule('ExactAlarms');

export const hasExactAlarms = (): boolean =>
  exactAlarms()?.areAllowed() ?? true;

/** Not every make has the page "Alarms & reminders". */
export function askExactAlarms(): void {
  void exactAlarms()
    ?.openSettings()
    .catch(() => Linking.openSettings());
}
