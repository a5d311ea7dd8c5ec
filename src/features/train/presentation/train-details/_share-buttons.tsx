import type { TrainRun } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { RoundButton } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { ShareButton, useShare } from '@/core/share';
import { useClock } from '@/core/time';
import { useMarket } from '@/features/timetable';
import { runPath } from '@/features/timetable/domain';

import { calendarEventOf, formatSharedRide } from '../../domain/share-ride';
import type { MyStops } from './_use-my-stops';

interface Props {
  readonly trainRun: TrainRun;
  readonly mine: MyStops;
}

/** Shares the ride as text, or as a calendar's event. */
export function ShareButtons({
  trainRun,
  mine: { stops, ride },
}: Props): ReactNode {
  const locale = useLocale();
  const clock = useClock();
  const market = useMarket().code;
  const { linkTo, shareFile } = useShare();
  const path = runPath(market, ride);

  function addToCalendar(): void {
    const event = calendarEventOf(locale, trainRun, stops, {
      market,
      url: linkTo(path),
    });
    void shareFile(
      import('../../domain/calendar-file').then(({ calendarFileOf }) => ({
        name: `train-${trainRun.serviceDate}.ics`,
        mimeType: 'text/calendar',
        text: calendarFileOf(event, clock()),
      }))
    );
  }

  return (
    <>
      <ShareButton
        text={() => formatSharedRide(locale, trainRun, stops)}
        path={path}
      />
      {!trainRun.cancelled && (
        <RoundButton
          icon="calendar"
          label={locale.t('ride.calendar')}
          onPress={addToCalendar}
        />
      )}
    </>
  );
}
