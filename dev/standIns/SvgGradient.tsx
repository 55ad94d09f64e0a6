import {useId, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {GradientProps} from '../../src/services/Services';

/** Replaces react-native-linear-gradient, which has no browser implementation. */
export function SvgGradient({colors, style}: GradientProps): ReactElement {
  const gradientId = useId();
  // A 135-degree line that spans the window ends at this x and y.
  const {width, height} = useWindowDimensions();
  const end = (width + height) / 2;
  return (
    <View style={style}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={end}
            y2={end}>
            <Stop offset="0" stopColor={colors[0]} />
            <Stop offset="1" stopColor={colors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
