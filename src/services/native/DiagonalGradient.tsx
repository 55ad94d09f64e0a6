import type {ReactElement} from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../Services';

/** Clockwise from the top: towards the bottom right, at any aspect ratio. */
const ANGLE_DEGREES = 135;
const CENTER = {x: 0.5, y: 0.5};

export function DiagonalGradient({colors, style}: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      useAngle
      angle={ANGLE_DEGREES}
      angleCenter={CENTER}
      style={style}
    />
  );
}
