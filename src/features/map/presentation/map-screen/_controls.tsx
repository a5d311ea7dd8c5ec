import { memo, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { RoundButton } from '@/core/components';
import { useT } from '@/core/i18n';
import { useHasSidePanel } from '@/core/theme';
import { useLocationAccess, useLocationStore } from '@/features/location';
import { useMarket } from '@/features/timetable';

import type { CameraController } from '../../domain/camera-controller';
import { Credits } from './_credits';
import type { SelectionHistory } from './_use-selection-history';

interface Props {
  readonly controller: CameraController;
  readonly onOpen: SelectionHistory['open'];
  readonly onClose: SelectionHistory['close'];
  readonly isTimeOpen: boolean;
  readonly onTimeOpenChange: (isOpen: boolean) => void;
}

/** The buttons that float over the map. */
export const Controls = memo(function Controls({
  controller,
  onOpen,
  onClose,
  isTimeOpen,
  onTimeOpenChange,
}: Props): ReactNode {
  const t = useT();
  const { bounds } = useMarket();
  const { locate } = useLocationStore();
  const access = useLocationAccess();
  const isWide = useHasSidePanel();
  const canResume = useStore(controller, (state) => state.canResume);
  const [showsCredits, setShowsCredits] = useState(false);
  return (
    <>
      {canResume && (
        <RoundButton
          kind="blur"
          icon="train"
          tone="accent"
          label={t('map.controls.resume')}
          onPress={controller.resume}
        />
      )}
      {isWide && (
        <>
          <RoundButton
            kind="blur"
            icon="minus"
            label={t('common.zoomOut')}
            repeats
            onPress={() => controller.zoomBy(-1)}
          />
          <RoundButton
            kind="blur"
            icon="plus"
            label={t('common.zoomIn')}
            repeats
            onPress={() => controller.zoomBy(1)}
          />
        </>
      )}
      <RoundButton
        kind="blur"
        icon="clock"
        tone={isTimeOpen ? 'accent' : 'text'}
        label={t('time.open')}
        aria-expanded={isTimeOpen}
        onPress={() => onTimeOpenChange(!isTimeOpen)}
      />
      <RoundButton
        kind="blur"
        icon="globe"
        label={t('map.controls.whole')}
        onPress={() => {
          onClose();
          controller.showOverview({ kind: 'area', bounds });
        }}
      />
      {access === 'granted' && (
        <RoundButton
          kind="blur"
          icon="locate"
          label={t('map.controls.myLocation')}
          onPress={() => {
            void locate();
            onOpen({ kind: 'nearby' });
          }}
        />
      )}
      <RoundButton
        kind="blur"
        icon="info"
        label={t('map.credits.title')}
        onPress={() => setShowsCredits(true)}
      />
      {showsCredits && <Credits onClose={() => setShowsCredits(false)} />}
    </>
  );
});
