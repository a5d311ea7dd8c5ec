import type { StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { Scheme } from '@/core/theme';

import { type BasemapFiles, basemapStyle, openBasemap } from '../../basemap';

/** The basemap's style, or null until its files can be read. */
export function useBasemap(
  scheme: Scheme,
  marketCode: string,
  onFailure: () => void
): StyleSpecification | null {
  const [files, setFiles] = useState<BasemapFiles | null>(null);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    void openBasemap().match(setFiles, () => fail());
  }, []);
  return useMemo(
    () => files && basemapStyle(scheme, files, marketCode),
    [scheme, files, marketCode]
  );
}
