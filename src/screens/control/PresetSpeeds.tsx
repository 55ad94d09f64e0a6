import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useServices, useTasks} from '../../contexts/RuntimeContext';
import type {Device} from '../../domain/device';
import {formatSpeed} from '../../domain/format';
import {SPEED_UNIT_LABELS} from '../../domain/units';
import {selectUnits} from '../../store/accountSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectMotion,
  selectSession,
  selectTargetSpeedKmh,
} from '../../store/sessionSlice';
import type {RootState} from '../../store/store';
import {showToast} from '../../store/toastSlice';
import {radius, shadows, sizes, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import {selectIsStopping} from '../session/statusSelectors';
import {SpeedHint} from './SpeedHint';

const STORE_HINT = 'Hold a preset to save your current speed';
const STORE_ACTIONS = [{name: 'longpress', label: 'Save current speed'}];

function selectHint(state: RootState): string {
  if (selectTargetSpeedKmh(state) !== null) {
    return STORE_HINT;
  }
  const isUnrecorded =
    selectMotion(state) === 'belt' &&
    !selectSession(state) &&
    !selectIsStopping(state);
  return isUnrecorded
    ? 'Tap Start to record this walk'
    : 'Every walk begins at the slowest speed';
}

/** A tap sets the preset's speed. A long press stores the current speed in it. */
export function PresetSpeeds({device}: {device: Device}): ReactElement {
  const {devices, workout} = useTasks();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const targetKmh = useAppSelector(selectTargetSpeedKmh);
  const hint = useAppSelector(selectHint);
  const target = targetKmh === null ? null : formatSpeed(targetKmh, units);

  async function storePreset(index: number): Promise<void> {
    if (targetKmh === null) {
      return;
    }
    try {
      await devices.storePreset(device.id, index, targetKmh);
      haptics.success();
    } catch {
      dispatch(showToast('Couldn’t save that preset. Please try again.'));
    }
  }

  return (
    <View>
      <View style={styles.row}>
        {device.presetSpeedsKmh.map((speedKmh, index) => (
          <Preset
            key={index}
            speed={formatSpeed(speedKmh, units)}
            unit={SPEED_UNIT_LABELS[units]}
            target={target}
            onPress={() => {
              haptics.tap();
              workout.setSpeed(speedKmh);
            }}
            onLongPress={() => storePreset(index)}
          />
        ))}
      </View>
      <SpeedHint defaultText={hint} />
    </View>
  );
}

interface PresetProps {
  speed: string;
  unit: string;
  /** Null disables the preset. */
  target: string | null;
  onPress: () => void;
  onLongPress: () => void;
}

function Preset({speed, unit, target, ...handlers}: PresetProps): ReactElement {
  const colors = useColors();
  const isSelected = speed === target;
  const idleColor = target === null ? 'textSecondary' : 'primary';
  return (
    <Touchable
      {...handlers}
      aria-label={`Preset ${speed} ${unit}`}
      accessibilityActions={STORE_ACTIONS}
      onAccessibilityAction={handlers.onLongPress}
      aria-selected={isSelected}
      disabled={target === null}
      style={styles.touchArea}>
      <View
        style={[
          styles.pill,
          {backgroundColor: isSelected ? colors.primary : colors.surface},
        ]}>
        <AppText
          variant="section"
          color={isSelected ? 'onPrimary' : idleColor}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {speed}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm, marginTop: -spacing.sm},
  touchArea: {
    flex: 1,
    minHeight: sizes.beltControl,
    paddingVertical: spacing.sm,
  },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    boxShadow: shadows.card,
  },
});
