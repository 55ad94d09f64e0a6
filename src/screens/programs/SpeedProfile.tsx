import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ProgramPosition, Segment} from '../../domain/program';
import type {ColorName} from '../../theme/colors';
import {radius, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

const HEIGHT = 44;
const MARKER_WIDTH = 2;
/** Slower programs share one scale, so that their profiles can be compared. */
const MIN_SCALE_KMH = 5.5;

interface Props {
  segments: Segment[];
  /** Emphasises one segment. */
  selectedIndex?: number;
  /** Fills the profile up to a marker. */
  position?: ProgramPosition;
}

/** One bar a segment: its width is the duration and its height the speed. */
export function SpeedProfile(props: Props): ReactElement {
  const {segments, position} = props;
  const colors = useColors();
  const scaleKmh = Math.max(
    MIN_SCALE_KMH,
    ...segments.map(({speedKmh}) => speedKmh),
  );
  return (
    <View aria-hidden style={styles.profile}>
      {segments.map((segment, index) => {
        const height = (segment.speedKmh / scaleKmh) * HEIGHT;
        const backgroundColor = colors[getBarColor(segment, index, props)];
        return (
          <View
            key={index}
            style={[styles.column, {flexGrow: segment.durationSec}]}>
            <View style={[styles.bar, {height, backgroundColor}]} />
            {index === position?.segmentIndex && (
              <PositionMarker position={position} barHeight={height} />
            )}
          </View>
        );
      })}
    </View>
  );
}

function getBarColor(
  {speedKmh}: Segment,
  index: number,
  {selectedIndex, position}: Props,
): ColorName {
  if (position) {
    return index < position.segmentIndex ? 'primary' : 'calendarLevel1';
  }
  if (selectedIndex !== undefined) {
    return index === selectedIndex ? 'primary' : 'calendarLevel1';
  }
  if (speedKmh < 3.5) {
    return 'calendarLevel2';
  }
  return speedKmh < 5 ? 'calendarLevel3' : 'calendarLevel4';
}

interface PositionMarkerProps {
  position: ProgramPosition;
  barHeight: number;
}

function PositionMarker({
  position: {segment, remainingSec},
  barHeight,
}: PositionMarkerProps): ReactElement {
  const colors = useColors();
  const percent = (1 - remainingSec / segment.durationSec) * 100;
  return (
    <View style={[styles.elapsed, {width: `${percent}%`}]}>
      <View
        style={[
          styles.elapsedBar,
          {height: barHeight, backgroundColor: colors.primary},
        ]}
      />
      <View style={[styles.marker, {backgroundColor: colors.calories}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  profile: {flexDirection: 'row', gap: 2, height: HEIGHT},
  column: {flexBasis: 0, minWidth: 2, justifyContent: 'flex-end'},
  bar: {borderRadius: spacing.xs},
  elapsed: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'flex-end',
  },
  elapsedBar: {
    borderTopLeftRadius: spacing.xs,
    borderBottomLeftRadius: spacing.xs,
  },
  marker: {
    position: 'absolute',
    top: -spacing.xs,
    right: -MARKER_WIDTH / 2,
    bottom: -spacing.xs,
    width: MARKER_WIDTH,
    borderRadius: radius.full,
  },
});
