import {
  DAY,
  isAddedTrain,
  leavingDay,
  nameOfRun,
  parseDay,
  substituteRun,
  trainOf,
} from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { LoadingBar, TitleBlock } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { useClock } from '@/core/time';
import { useAwaitsLive, useSnapshot } from '@/features/timetable';
import type { RideName, StopName } from '@/features/timetable/domain';
import { NotFound } from '@/features/train-ui';

const onAnyDay = (stop: StopName | undefined): StopName | undefined =>
  stop && { stationId: stop.stationId };

interface Props {
  readonly name: RideName;
  readonly onBack: () => void;
  readonly onSwitchRun: (ride: RideName) => void;
}

/** Says whether the train is unknown or only its date, and offers a run. */
export function MissingRun({ name, onBack, onSwitchRun }: Props): ReactNode {
  const { t, format } = useLocale();
  const { timetable } = useSnapshot();
  const other = substituteRun(timetable, name, useClock()());
  const train = other && trainOf(timetable, other.trip).fullName;
  const day = parseDay(name.serviceDate);
  return (
    <>
      <TitleBlock title={train ?? t('train.title')} onBack={onBack} />
      {other && train ? (
        <NotFound
          title={t('train.otherDay.title')}
          message={
            day === null
              ? t('train.otherDay.badDate', { train })
              : t('train.otherDay.message', {
                  train,
                  date: format.dateWithYear(day * DAY),
                })
          }
          action={{
            label: t('train.otherDay.open', {
              date: format.date(leavingDay(timetable, other) * DAY),
            }),
            onPress: () =>
              onSwitchRun({
                ...nameOfRun(timetable, other),
                boarding: onAnyDay(name.boarding),
                alighting: onAnyDay(name.alighting),
              }),
          }}
        />
      ) : isAddedTrain(name.trainId) ? (
        <MissingAddedTrain />
      ) : (
        <NotFound
          title={t('train.unknown.title')}
          message={t('train.unknown.message', { id: name.trainId })}
        />
      )}
    </>
  );
}

function MissingAddedTrain(): ReactNode {
  const { t } = useLocale();
  return useAwaitsLive() ? (
    <LoadingBar />
  ) : (
    <NotFound
      title={t('train.unknown.title')}
      message={t('timetable.addedTrainGone')}
    />
  );
}
