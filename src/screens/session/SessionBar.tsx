import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconBadge} from '../../components/IconBadge';
import {MODE_APPEARANCE} from '../../components/modeAppearance';
import {Touchable} from '../../components/Touchable';
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatInteger,
  formatSpeed,
} from '../../domain/format';
import {SPEED_UNIT_LABELS} from '../../domain/units';
import {isVibrationMode, type WorkoutMode} from '../../domain/workout';
import {selectUnits} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {selectSpeedKmh, selectTotals} from '../../store/sessionSlice';
import type {RootState} from '../../store/store';
import {spacing} from '../../theme/tokens';
import {selectStatusLabel} from './statusSelectors';
import {StopButton} from './StopButton';

/** The bar shares the window with a screen, so it follows the text size less. */
const MAX_FONT_SCALE = 1.3;

interface Props {
  mode: WorkoutMode;
  onOpen: () => void;
}

/** The active session's figures and Stop, for screens other than Control. */
export function SessionBar({mode, onOpen}: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label="Open workout controls"
        onPress={onOpen}
        style={styles.summary}>
        <IconBadge icon={MODE_APPEARANCE[mode].icon} />
        <SessionFigures mode={mode} />
      </Touchable>
      <StopButton />
    </View>
  );
}

function SessionFigures({mode}: {mode: WorkoutMode}): ReactElement {
  const status = useAppSelector(selectStatusLabel);
  const durationSec = useAppSelector(state => selectTotals(state).durationSec);
  const details = useAppSelector(state => selectDetails(state, mode));
  const textProps = {numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE};
  return (
    <View style={styles.figures}>
      <View style={styles.headline}>
        <AppText {...textProps} variant="figure">
          {formatDuration(durationSec)}
        </AppText>
        <AppText
          {...textProps}
          variant="captionStrong"
          color="primary"
          style={styles.figures}>
          {status}
        </AppText>
      </View>
      <AppText {...textProps} variant="caption" color="textSecondary">
        {details}
      </AppText>
    </View>
  );
}

function selectDetails(state: RootState, mode: WorkoutMode): string {
  const units = selectUnits(state);
  const {steps, distanceM, calories} = selectTotals(state);
  if (isVibrationMode(mode)) {
    return `${formatInteger(calories)} kcal`;
  }
  const speed = formatSpeed(selectSpeedKmh(state), units);
  const total =
    mode === 'pet'
      ? `${formatDistance(distanceM, units)} ${units}`
      : formatCount(Math.round(steps), 'step');
  return `${speed} ${SPEED_UNIT_LABELS[units]} · ${total}`;
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: spacing.sm},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  figures: {flex: 1},
  headline: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
});
