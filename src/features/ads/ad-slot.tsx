import type { ResultAsync } from 'neverthrow';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

import { ErrorBoundary } from '@/core/components';
import { createService } from '@/core/service';

/** The only screens that may show ads. */
export type Placement = 'home' | 'search';

/** Calls `onFailure` if it turns out to have nothing to show. */
export type Ad = ComponentType<{ readonly onFailure: () => void }>;

/** What an ad network has to provide. */
export interface AdSource {
  readonly load: (placement: Placement) => ResultAsync<Ad, unknown>;
}

const [AdsProvider, useAdSource] = createService<AdSource>('ads');
export { AdsProvider };

/** Takes no room until its ad is there, and none after a failure. */
export function AdSlot({
  placement,
}: {
  readonly placement: Placement;
}): ReactNode {
  const source = useAdSource();
  const [loaded, setLoaded] = useState<{ readonly Ad: Ad } | null>(null);

  useEffect(() => {
    let isWanted = true;
    void source.load(placement).then((result) => {
      if (isWanted) setLoaded(result.isOk() ? { Ad: result.value } : null);
    });
    return () => {
      isWanted = false;
    };
  }, [source, placement]);

  return (
    loaded && (
      <ErrorBoundary fallback={null}>
        <loaded.Ad onFailure={() => setLoaded(null)} />
      </ErrorBoundary>
    )
  );
}
