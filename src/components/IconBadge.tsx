import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {radius, sizes} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  size?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
}

/** An icon on a disc. */
export function IconBadge({
  icon,
  size = sizes.touchTarget,
  color = 'primary',
  backgroundColor = 'surfaceVariant',
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.disc,
        {width: size, height: size, backgroundColor: colors[backgroundColor]},
      ]}>
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
