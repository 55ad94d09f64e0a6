import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FigureTile} from '../../components/Figure';
import {IconBadge} from '../../components/IconBadge';
import {useTasks} from '../../contexts/RuntimeContext';
import type {Device} from '../../domain/device';
import {formatDistance, formatDuration, formatSpeed} from '../../domain/format';
import {getSpeedRange, toKmh} from '../../domain/speed';
import {SPEED_UNIT_LABELS} from '../../domain/units';
import {selectUnits} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {selectSession, selectTotals} from '../../store/sessionSlice';
import {spacing} from '../../theme/tokens';
import {LargeStopButton} from '../session/StopButton';
import {ControlLayout} from './ControlLayout';
import type {PanelProps} from './panels';
import {SpeedControl} from './SpeedControl';
import {SpeedHint} from './SpeedHint';
import {StartButton} from './StartButton';

export function PetPanel({
  device,
  modeChips,
  isStartDisabled,
}: PanelProps): ReactElement {
  const {workout} = useTasks();
  const isIdle = useAppSelector(state => selectSession(state) === null);
  return (
    <ControlLayout
      device={device}
      title="Pet Mode"
      footer={
        <>
          {isIdle && (
            <StartButton
              isDisabled={isStartDisabled}
              onStart={() => workout.startWalk('pet')}
            />
          )}
          <LargeStopButton />
        </>
      }>
      {isIdle && modeChips}
      <SpeedCapNotice device={device} />
      <SpeedControl device={device} mode="pet" />
      {!isIdle && <PetFigures />}
      <SpeedHint />
    </ControlLayout>
  );
}

function SpeedCapNotice({device}: {device: Device}): ReactElement {
  const units = useAppSelector(selectUnits);
  const cap = formatSpeed(toKmh(getSpeedRange(device, 'pet').max), units);
  return (
    <Card accessible backgroundColor="surfaceVariant" style={styles.notice}>
      <IconBadge icon="paw" color="warning" backgroundColor="warningSurface" />
      <View style={styles.noticeText}>
        <AppText variant="bodyStrong">
          {`Limited to ${cap} ${SPEED_UNIT_LABELS[units]}`}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Stay beside your pet for the whole walk.
        </AppText>
      </View>
    </Card>
  );
}

function PetFigures(): ReactElement {
  const units = useAppSelector(selectUnits);
  const {durationSec, distanceM} = useAppSelector(selectTotals);
  return (
    <View style={styles.figures}>
      <FigureTile
        icon="clock"
        iconColor="minutes"
        value={formatDuration(durationSec)}
        label="time"
      />
      <FigureTile
        icon="route"
        value={formatDistance(distanceM, units)}
        label={units}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  noticeText: {flex: 1},
  figures: {flexDirection: 'row', gap: spacing.md},
});
