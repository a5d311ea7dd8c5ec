import { type ReactNode, useEffect } from 'react';

import { EmptyState, LoadingBar, Scroll, TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import {
  LocationPermissionRow,
  useFix,
  useLocationAccess,
  useLocationStore,
} from '@/features/location';

import { type NearbyActions, NearbyList } from './_nearby-list';

interface Props extends NearbyActions {
  readonly onBack: () => void;
}

export function Nearby({ onBack, ...actions }: Props): ReactNode {
  const t = useT();
  const { locate } = useLocationStore();
  const access = useLocationAccess();
  const fix = useFix();
  const lacksFix = fix.status === 'none';
  useEffect(() => {
    if (access === 'granted' && lacksFix) void locate();
  }, [access, lacksFix, locate]);

  function content(): ReactNode {
    if (access && access !== 'granted') return <LocationPermissionRow />;
    if (fix.status === 'found') {
      return <NearbyList place={fix.place} {...actions} />;
    }
    return fix.status === 'failed' ? (
      <EmptyState
        icon="locate"
        tone="warning"
        title={t('map.nearby.failed')}
        message={t('map.nearby.failedHint')}
        action={{ label: t('common.retry'), onPress: locate }}
      />
    ) : (
      <>
        <LoadingBar />
        <EmptyState icon="locate" title={t('map.nearby.searching')} />
      </>
    );
  }

  return (
    <>
      <TitleBlock title={t('map.nearby.title')} onBack={onBack} />
      <Scroll>{content()}</Scroll>
    </>
  );
}
