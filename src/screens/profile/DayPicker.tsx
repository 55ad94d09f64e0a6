import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {radius, sizes, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import {formatDays, WEEKDAYS} from './reminderText';

const DISC_SIZE = 38;

interface Props {
  /** Day 0 is Sunday. */
  days: number[];
  errorMessage?: string;
  onChange: (days: number[]) => void;
}

export function DayPicker({days, errorMessage, onChange}: Props): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={styles.week}>
        {WEEKDAYS.map(({name, day}) => {
          const isSelected = days.includes(day);
          const fill = isSelected ? colors.primary : colors.surfaceVariant;
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() =>
                onChange(
                  isSelected
                    ? days.filter(other => other !== day)
                    : [...days, day],
                )
              }
              style={styles.target}>
              <View style={[styles.disc, {backgroundColor: fill}]}>
                <AppText
                  variant="bodyStrong"
                  color={isSelected ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={1.5}>
                  {name.charAt(0)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <AppText
        isCentered
        role={errorMessage ? 'alert' : undefined}
        aria-live="polite"
        variant="caption"
        color={errorMessage ? 'error' : 'textSecondary'}>
        {errorMessage ?? (formatDays(days) || 'No days')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  week: {flexDirection: 'row'},
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radius.full,
  },
});
