import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { type Locale, LocaleProvider, useLocale } from '@/core/i18n';
import { ShownTimeContext } from '@/core/time';

import { useLinkedTime } from './_use-linked-time';
import { usePlayback } from './_use-playback';

/** At a chosen time "Today" could mean either day, so days go by their dates. */
const withDatesOnly = (locale: Locale): Locale => ({
  ...locale,
  format: {
    ...locale.format,
    day: locale.format.date,
    dayHeading: locale.format.date,
  },
});

/** All within it follows the time that the map shows. */
export function ShownTimeProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const shown = useLinkedTime();
  usePlayback(shown);
  const isNow = useStore(shown, ({ at }) => at === null);
  const usual = useLocale();
  const locale = useMemo(
    () => (isNow ? usual : withDatesOnly(usual)),
    [usual, isNow]
  );
  return (
    <ShownTimeContext value={shown}>
      <LocaleProvider value={locale}>{children}</LocaleProvider>
    </ShownTimeContext>
  );
}
