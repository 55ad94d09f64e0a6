import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, shadows, spacing} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props<Value extends string> {
  /** Read by screen readers. */
  label: string;
  choices: Array<{value: Value; label: string; icon: IconName}>;
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** A row of radio buttons, each a tile with an icon. */
export function IconChoices<Value extends string>({
  label,
  choices,
  value,
  onChange,
  isDisabled = false,
}: Props<Value>): ReactElement {
  const colors = useColors();
  const idleColor = isDisabled ? 'textSecondary' : 'primary';
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'onPrimary' : idleColor;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(choice.value)}
            style={[
              styles.tile,
              {backgroundColor: isSelected ? colors.primary : colors.surface},
            ]}>
            <Icon name={choice.icon} size={26} color={color} />
            <AppText
              variant="bodyStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
});
