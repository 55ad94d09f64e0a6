import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme/colors';
import {radius, shadows, sizes} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  size?: number;
  color?: ColorName;
  /** The disc behind the icon. Without it only the icon shows. */
  backgroundColor?: ColorName;
}

export function IconButton({
  icon,
  label,
  size = sizes.touchTarget,
  color = 'primary',
  backgroundColor,
  style,
  ...touchableProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        {width: size, height: size},
        backgroundColor && {backgroundColor: colors[backgroundColor]},
        backgroundColor === 'surface' && styles.raised,
        touchableProps.disabled && styles.disabled,
        style,
      ]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  raised: {boxShadow: shadows.card},
  disabled: {opacity: 0.38},
});
