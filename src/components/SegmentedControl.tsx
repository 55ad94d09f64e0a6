import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, sizes, spacing} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Props<Value extends string> {
  options: ReadonlyArray<{value: Value; label: string}>;
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isDisabled = false,
}: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: colors.segmentTrack}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const idleColor = isDisabled ? 'textSecondary' : 'text';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View
              style={[
                styles.indicator,
                isSelected && {backgroundColor: colors.primary},
              ]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : idleColor}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radius.button},
  segment: {flex: 1, minHeight: sizes.touchTarget + 2, padding: spacing.xs},
  indicator: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button - spacing.xs,
  },
});
