import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {
  DEVICE_TYPE_APPEARANCE,
  MODE_APPEARANCE,
} from '../../components/modeAppearance';
import {Touchable} from '../../components/Touchable';
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatInteger,
  formatSpeed,
} from '../../domain/format';
import {SPEED_UNIT_LABELS} from '../../domain/units';
import {isVibrationMode} from '../../domain/workout';
import {selectProfile, selectUnits} from '../../store/accountSlice';
import {selectActiveDevice} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {
  selectMotion,
  selectSession,
  selectSpeedKmh,
  selectTotals,
} from '../../store/sessionSlice';
import type {RootState} from '../../store/store';
import {spacing} from '../../theme/tokens';
import {selectStatusLabel, UNKNOWN_SPEED} from './statusSelectors';
import {StopButton} from './StopButton';

/** The bar shares the window with a screen, so it follows the text size less. */
const MAX_FONT_SCALE = 1.3;

/** Stop and the device's figures, for screens other than Control. */
export function SessionBar({onOpen}: {onOpen: () => void}): ReactElement {
  const icon = useAppSelector(selectIcon);
  // Control exists only for a guest or a signed-in user.
  const canOpen = useAppSelector(state => !!selectProfile(state));
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label="Open workout controls"
        disabled={!canOpen}
        onPress={onOpen}
        style={styles.summary}>
        <IconBadge icon={icon} />
        <SessionFigures />
      </Touchable>
      <StopButton />
    </View>
  );
}

function SessionFigures(): ReactElement {
  const status = useAppSelector(selectStatusLabel);
  const time = useAppSelector(
    state =>
      selectSession(state) && formatDuration(selectTotals(state).durationSec),
  );
  const details = useAppSelector(selectDetails);
  const textProps = {numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE};
  return (
    <View style={styles.figures}>
      <View style={styles.headline}>
        {time ? (
          <AppText {...textProps} variant="figure">
            {time}
          </AppText>
        ) : null}
        <AppText
          {...textProps}
          variant={time ? 'captionStrong' : 'section'}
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

function selectIcon(state: RootState): IconName {
  const mode = selectSession(state)?.mode;
  const deviceType = selectMotion(state) === 'vibration' ? 'vibration' : 'pad';
  return (mode ? MODE_APPEARANCE[mode] : DEVICE_TYPE_APPEARANCE[deviceType])
    .icon;
}

function selectDetails(state: RootState): string {
  const session = selectSession(state);
  const units = selectUnits(state);
  const {durationSec, steps, distanceM, calories} = selectTotals(state);
  const speedValue = session?.isReconnecting
    ? UNKNOWN_SPEED
    : formatSpeed(selectSpeedKmh(state), units);
  const speed = `${speedValue} ${SPEED_UNIT_LABELS[units]}`;
  if (!session) {
    const name = selectActiveDevice(state)?.name ?? '';
    return selectMotion(state) === 'belt' ? `${speed} · ${name}` : name;
  }
  if (isVibrationMode(session.mode)) {
    const remainingSec = Math.max(0, (session.timeLimitSec ?? 0) - durationSec);
    return `${formatDuration(remainingSec)} left · ${formatInteger(calories)} kcal`;
  }
  const total =
    session.mode === 'pet'
      ? `${formatDistance(distanceM, units)} ${units}`
      : formatCount(Math.round(steps), 'step');
  return `${speed} · ${total}`;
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
