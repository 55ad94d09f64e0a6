import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import type {Device} from '../../domain/device';
import {formatDuration} from '../../domain/format';
import {
  findProgramPosition,
  fitSegments,
  sumSegmentSec,
  type Program,
  type ProgramPosition,
} from '../../domain/program';
import {selectUnits} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {
  selectSession,
  selectTargetSpeedKmh,
  selectTotals,
} from '../../store/sessionSlice';
import {spacing} from '../../theme/tokens';
import {describeSpeed} from './planText';
import {SpeedProfile} from './SpeedProfile';

interface Props {
  program: Program;
  device: Device;
}

/** The position in the running program, its current segment and the next change. */
export function ProgramProgress({program, device}: Props): ReactElement | null {
  const units = useAppSelector(selectUnits);
  const elapsedSec = useAppSelector(state =>
    Math.floor(selectTotals(state).durationSec),
  );
  const segments = fitSegments(program.segments, device);
  const position = findProgramPosition({...program, segments}, elapsedSec);
  if (!position) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {program.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`${formatDuration(sumSegmentSec(segments) - elapsedSec)} left`}
        </AppText>
      </View>
      <SpeedProfile segments={segments} position={position} />
      <View style={styles.figures}>
        <View accessible style={styles.current}>
          <AppText variant="caption" color="textSecondary">
            {`Segment ${position.segmentIndex + 1} of ${segments.length}`}
          </AppText>
          <AppText variant="figure">
            {describeSpeed(position.segment.speedKmh, units)}
          </AppText>
        </View>
        <NextChange position={position} />
      </View>
    </Card>
  );
}

function NextChange({position}: {position: ProgramPosition}): ReactElement {
  const {segment, nextSegment, remainingSec} = position;
  const units = useAppSelector(selectUnits);
  // After a manual change, the next segment is relative to that speed.
  const runningKmh = useAppSelector(state =>
    selectSession(state)?.phase === 'running'
      ? selectTargetSpeedKmh(state)
      : null,
  );
  const {label, icon} = nextSegment
    ? describeChange(runningKmh ?? segment.speedKmh, nextSegment.speedKmh)
    : ({label: 'Finish', icon: 'flag-checkered'} as const);
  const speed = nextSegment && describeSpeed(nextSegment.speedKmh, units);
  return (
    <View accessible style={styles.next}>
      <AppText variant="caption" color="textSecondary">
        {speed ? `${label} ${speed}` : label}
      </AppText>
      <View style={styles.countdown}>
        <Icon name={icon} size={20} />
        <AppText variant="figure" color="primary">
          {`in ${formatDuration(remainingSec)}`}
        </AppText>
      </View>
    </View>
  );
}

function describeChange(
  fromKmh: number,
  toKmh: number,
): {label: string; icon: IconName} {
  if (toKmh === fromKmh) {
    return {label: 'Next at', icon: 'arrow-right-thick'};
  }
  return toKmh > fromKmh
    ? {label: 'Up to', icon: 'arrow-up-thick'}
    : {label: 'Down to', icon: 'arrow-down-thick'};
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingVertical: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  name: {flex: 1},
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  current: {flexGrow: 1},
  next: {alignItems: 'flex-end', marginLeft: 'auto'},
  countdown: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
