import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Ellipse, G, Path, Rect} from 'react-native-svg';
import {useColors} from '../theme/useColors';

const VIEW_WIDTH = 300;
const VIEW_HEIGHT = 150;

/** Projects the flat 230 x 100 deck into the drawing's perspective. */
const DECK_TRANSFORM = 'matrix(0.86 -0.31 0.98 0.43 2 80)';
/** Copies of the deck, each a little lower, form its side. */
const SIDE_OFFSETS = [18, 15, 12, 9, 6, 3];

/** A walking pad seen from above one corner. */
export function PadIllustration({width}: {width: number}): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Ellipse cx={152} cy={124} rx={136} ry={20} fill={colors.ringTrack} />
        {SIDE_OFFSETS.map(offset => (
          <G
            key={offset}
            transform={`translate(0 ${offset}) ${DECK_TRANSFORM}`}>
            <Rect width={230} height={100} rx={12} fill={colors.padSide} />
          </G>
        ))}
        <G transform={DECK_TRANSFORM}>
          <Rect width={230} height={100} rx={12} fill={colors.padDeck} />
          <Rect
            x={14}
            y={13}
            width={164}
            height={74}
            rx={4}
            fill={colors.padBelt}
          />
          <Path
            d="M55 13v74M96 13v74M137 13v74"
            stroke={colors.padDisplay}
            strokeOpacity={0.6}
            strokeWidth={2}
          />
          <Rect
            x={194}
            y={28}
            width={22}
            height={44}
            rx={3}
            fill={colors.padDisplay}
          />
        </G>
      </Svg>
    </View>
  );
}
