import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Page, RoundButton } from '@/core/components';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/shell';
import { useMarket } from '@/features/timetable';
import { mapPath, runPath, stationPath } from '@/features/timetable/domain';

import { LinkedRun, switchLinkedRun, useLinkedEnds } from './linked-run';
import { TrainDetails } from './train-details';

export function TrainScreen(): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const ends = useLinkedEnds();
  return (
    <LinkedRun>
      {(trainRun) => (
        <Page title={trainRun.train.fullName}>
          <TrainDetails
            trainRun={trainRun}
            ends={ends}
            onBack={goBack}
            onOpenStation={(id, start) =>
              router.push(stationPath(code, id, start))
            }
            onOpenRun={(run) => router.push(runPath(code, run))}
            onSwitchRun={switchLinkedRun}
            trailing={
              <RoundButton
                icon="map"
                label={t('train.showOnMap')}
                onPress={() =>
                  router.dismissTo(
                    mapPath(code, { train: { ...trainRun, ...ends } })
                  )
                }
              />
            }
          />
        </Page>
      )}
    </LinkedRun>
  );
}
