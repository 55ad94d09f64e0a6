import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {MODE_APPEARANCE} from '../../components/modeAppearance';
import {Touchable} from '../../components/Touchable';
import type {VibrationMode} from '../../domain/workout';
import {radius, shadows, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

interface Props {
  modes: VibrationMode[];
  selectedMode: VibrationMode;
  onSelect: (mode: VibrationMode) => void;
  isDisabled: boolean;
}

export function VibrationModeChips({
  modes,
  selectedMode,
  onSelect,
  isDisabled,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Mode" style={styles.row}>
      {modes.map(mode => {
        const {label, icon} = MODE_APPEARANCE[mode];
        const isSelected = mode === selectedMode;
        const idleColor = isDisabled ? 'textSecondary' : 'primary';
        const color = isSelected ? 'onPrimary' : idleColor;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(mode)}
            style={[
              styles.chip,
              {backgroundColor: isSelected ? colors.primary : colors.surface},
            ]}>
            <Icon name={icon} size={26} color={color} />
            <AppText
              variant="bodyStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  chip: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
});
