import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, sizes} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Touchable} from './Touchable';

interface Props {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({
  label,
  isOn,
  onChange,
  isDisabled = false,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.target, isDisabled && styles.disabled]}>
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          {backgroundColor: isOn ? colors.primary : colors.outline},
        ]}>
        <View style={[styles.thumb, {backgroundColor: colors.surface}]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  disabled: {opacity: 0.38},
  track: {width: 50, padding: 3, borderRadius: radius.full},
  trackOn: {alignItems: 'flex-end'},
  thumb: {width: 24, height: 24, borderRadius: radius.full},
});
