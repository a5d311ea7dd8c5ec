import {
  type Position,
  shapesOf,
  shortName,
  type StopTime,
  type TrainRun,
} from '@train-timetable-map/timetable';
import { type ReactNode, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Text } from '@/core/components';
import { useT } from '@/core/i18n';
import {
  radius,
  space,
  themedStyles,
  typeScale,
  useColors,
} from '@/core/theme';
import { useSnapshot } from '@/features/timetable';
import { type ByEnd, routeColor } from '@/features/train-ui/domain';

import {
  drawMiniMap,
  type MiniMapSize,
  travelledPath,
} from '../domain/mini-map';

interface Props {
  readonly trainRun: TrainRun;
  /** As `progressOf` gives it, while the train runs. */
  readonly position?: Position;
  readonly mine?: ByEnd<StopTime>;
  readonly style?: StyleProp<ViewStyle>;
}

const HEIGHT = 168;
const STROKE = {
  network: 1,
  route: 3,
  stop: 6,
  ring: 2.5,
  ridden: 14,
} as const;
const RADIUS = { end: 4.5, mine: 6.5, train: 9, halo: 15 } as const;
const DASHES = [1, 7];
/** Points north from the dot's middle. */
const ARROW = 'M0 -5.5L4.2 4.2L0 2L-4.2 4.2Z';

/** The train's track among the other lines, with its stops and its place. */
export function MiniMap({ trainRun, position, mine, style }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [box, setBox] = useState<MiniMapSize | null>(null);
  const { stops } = trainRun;
  return (
    <View
      role="img"
      aria-label={t('train.miniMap.label', {
        from: stops[0]!.station.name,
        to: stops.at(-1)!.station.name,
      })}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setBox(layout);
      }}
      style={[styles.map, style]}
    >
      {box && (
        <Drawing
          trainRun={trainRun}
          position={position}
          mine={mine}
          box={box}
        />
      )}
    </View>
  );
}

function Drawing({
  trainRun,
  position,
  mine,
  box,
}: Props & { readonly box: MiniMapSize }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const { timetable } = useSnapshot();
  const shapes = useMemo(
    () => shapesOf(timetable, trainRun),
    [timetable, trainRun]
  );
  const { frame, network, exact, approximate, stops, ridden, ends } = useMemo(
    () => drawMiniMap(timetable, trainRun, shapes, box, mine),
    [timetable, trainRun, shapes, box, mine]
  );
  const color = routeColor(trainRun.train);
  const dot = position && frame.project(position.lon, position.lat);
  return (
    <>
      <Svg width={box.width} height={box.height} style={styles.drawing}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={network}
            stroke={colors.outline}
            strokeOpacity={0.35}
            strokeWidth={STROKE.network}
          />
          <Path
            testID="mini-map-ride"
            d={ridden}
            stroke={colors.accent}
            strokeOpacity={0.3}
            strokeWidth={STROKE.ridden}
          />
          <G stroke={color} strokeWidth={STROKE.route}>
            <Path testID="mini-map-track" d={exact} />
            <Path d={approximate} strokeDasharray={DASHES} />
          </G>
          <Path d={stops} stroke={color} strokeWidth={STROKE.stop} />
          {position && (
            <Path
              d={travelledPath(frame, shapes, position)}
              stroke={colors.card}
              strokeOpacity={0.6}
              strokeWidth={STROKE.stop}
            />
          )}
          <Path d={stops} stroke={colors.card} strokeWidth={STROKE.route} />
        </G>
        {ends.map(({ x, y, isMine }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={isMine ? RADIUS.mine : RADIUS.end}
            fill={isMine ? colors.accent : colors.card}
            stroke={isMine ? colors.card : color}
            strokeWidth={STROKE.ring}
          />
        ))}
        {dot && (
          <G
            transform={`translate(${dot.x} ${dot.y}) rotate(${position.heading})`}
          >
            <Circle r={RADIUS.halo} fill={color} fillOpacity={0.2} />
            <Circle
              testID="mini-map-train"
              r={RADIUS.train}
              fill={color}
              stroke={colors.card}
              strokeWidth={2}
            />
            <Path d={ARROW} fill={colors.card} />
          </G>
        )}
      </Svg>
      {ends.map(({ station, x, y, isAbove }, index) => (
        <View
          key={index}
          style={[
            styles.labelLine,
            { top: isAbove ? y - LABEL_GAP - LABEL_HEIGHT : y + LABEL_GAP },
          ]}
        >
          {/* The spacers put the name over its stop, yet inside the map. */}
          <View style={{ flexGrow: x }} />
          <Text
            variant="caption"
            strong
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.label}
          >
            {shortName(station)}
          </Text>
          <View style={{ flexGrow: box.width - x }} />
        </View>
      ))}
      {approximate ? (
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.legend}
        >
          {t('train.miniMap.approximate')}
        </Text>
      ) : null}
    </>
  );
}

const LABEL_GAP = space.sm;
const LABEL_HEIGHT = typeScale.caption.lineHeight;

const useStyles = themedStyles((colors) => ({
  map: {
    minHeight: HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.panel,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  drawing: { position: 'absolute' },
  labelLine: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
  },
  label: {
    flexShrink: 1,
    paddingHorizontal: space.hair,
    borderRadius: radius.tag,
    backgroundColor: colors.card,
  },
  legend: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.hair,
  },
}));
