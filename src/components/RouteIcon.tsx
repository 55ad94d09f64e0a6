import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

interface Props {
  size: number;
  color: string;
}

/** The icon for distance. The icon font has no route that is legible at 20 points. */
export function RouteIcon({size, color}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-1 -1 26 26">
        <Circle cx={5} cy={20} r={3} fill={color} />
        <Path
          d="M5 20h12.5a3 3 0 0 0 0-6H7a3 3 0 0 1 0-6h3"
          fill="none"
          stroke={color}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
        <Path
          d="M17.5 11.5C14.7 8.5 13.2 6.7 13.2 4.9a4.3 4.3 0 0 1 8.6 0c0 1.8-1.5 3.6-4.3 6.6ZM17.5 3.3a1.6 1.6 0 1 0 0 3.2a1.6 1.6 0 0 0 0-3.2Z"
          fill={color}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
}
