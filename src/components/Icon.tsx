import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ReactElement} from 'react';
import type {ColorName} from '../theme/colors';
import {useColors} from '../theme/useColors';
import {RouteIcon} from './RouteIcon';

export type IconName = MaterialDesignIconsIconName | 'route';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon({
  name,
  size = 22,
  color = 'primary',
}: Props): ReactElement {
  const colors = useColors();
  if (name === 'route') {
    return <RouteIcon size={size} color={colors[color]} />;
  }
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
