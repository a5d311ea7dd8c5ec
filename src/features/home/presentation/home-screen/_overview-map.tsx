import { networkOf, type Position } from '@train-timetable-map/timetable';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useColors, useScheme } from '@/core/theme';
import {
  BASEMAP_PALETTES,
  OUTLINES,
  OVERVIEW,
  overviewFrame,
} from '@/features/map';
import { useMarket, useSnapshot } from '@/features/timetable';
import { pathOf } from '@/features/train/domain';

import { createDotPaths, dotWidth } from '../../domain/dot-paths';

const TALLEST = 260;
const STROKE = { border: 1.5, network: 1.5, halo: 3.5 } as const;
const OPACITY = { abroad: 0.5, network: 0.7 } as const;

/** The market's land, lines and trains as one drawing, with no map library. */
export function OverviewMap({
  positions,
}: {
  readonly positions: readonly Position[];
}): ReactNode {
  const { land, water, stateBorder } = BASEMAP_PALETTES[useScheme()];
  const { outline } = useColors();
  const { code, bounds } = useMarket();
  const { timetable } = useSnapshot();
  const frame = useMemo(() => overviewFrame(bounds), [bounds]);
  // The lines cost the most, so Home is painted without them first.
  const hasLines = useDeferredValue(true, false);
  const network = useMemo(() => {
    if (!hasLines) return '';
    const view = { toleranceMetres: frame.metresPerPoint };
    return pathOf(frame, networkOf(timetable, view).exact);
  }, [hasLines, timetable, frame]);
  const dotPaths = useMemo(
    () => createDotPaths(timetable, frame),
    [timetable, frame]
  );
  const dots = useMemo(() => [...dotPaths(positions)], [dotPaths, positions]);
  const width = dotWidth(positions.length);
  return (
    <View testID="home-map" style={[styles.map, { backgroundColor: water }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${OVERVIEW.width} ${OVERVIEW.height}`}
        aria-hidden
      >
        <G fill={land} fillRule="evenodd">
          <Path d={OUTLINES[code].abroad} fillOpacity={OPACITY.abroad} />
          <Path
            d={OUTLINES[code].country}
            stroke={stateBorder}
            strokeWidth={STROKE.border}
            strokeLinejoin="round"
          />
        </G>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={network}
            stroke={outline}
            strokeOpacity={OPACITY.network}
            strokeWidth={STROKE.network}
          />
          {dots.map(([color, path]) => (
            <G key={color}>
              <Path d={path} stroke={land} strokeWidth={width + STROKE.halo} />
              <Path
                testID="home-map-trains"
                d={path}
                stroke={color}
                strokeWidth={width}
              />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    width: '100%',
    aspectRatio: OVERVIEW.width / OVERVIEW.height,
    maxHeight: TALLEST,
    pointerEvents: 'none',
  },
});
