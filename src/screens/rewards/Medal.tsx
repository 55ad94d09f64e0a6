import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {Icon} from '../../components/Icon';
import type {Badge} from '../../domain/badges';
import {useColors} from '../../theme/useColors';

const WIDTH = 72;
const HEIGHT = 86;

const KIND_ICONS = {
  steps: 'shoe-print',
  distance: 'route',
  streak: 'fire',
} as const;

const HEXAGON_PATH = 'M36 6 62 21V51L36 66 10 51V21Z';
const HIGHLIGHT_PATH = 'M36 6 62 21 10 51V21Z';

/** A hexagonal medal on a ribbon. One that is not earned is a tinted outline. */
export function Medal({
  badge: {kind, tier, isEarned},
}: {
  badge: Badge;
}): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d="M21 54 12 79 23 76 29 85 38 62Z"
          fill={isEarned ? colors.padDeck : colors.divider}
        />
        <Path
          d="M51 54 60 79 49 76 43 85 34 62Z"
          fill={isEarned ? colors.padBelt : colors.divider}
        />
        <G strokeLinejoin="round" strokeWidth={8}>
          <Path
            d={HEXAGON_PATH}
            fill={colors.surface}
            stroke={colors.surface}
          />
          <G opacity={isEarned ? 1 : 0.55}>
            <Path d={HEXAGON_PATH} fill={colors[tier]} stroke={colors[tier]} />
          </G>
        </G>
        {isEarned ? (
          <>
            <Path d={HIGHLIGHT_PATH} fill={colors.onPointsCard} opacity={0.3} />
            <Circle
              cx={36}
              cy={36}
              r={20}
              fill="none"
              stroke={colors.onMedal}
              strokeWidth={1.5}
              opacity={0.35}
            />
          </>
        ) : (
          <Path d={HEXAGON_PATH} fill={colors.surface} />
        )}
      </Svg>
      <View style={styles.emblem}>
        <Icon
          name={isEarned ? KIND_ICONS[kind] : 'lock-outline'}
          size={26}
          color={isEarned ? 'onMedal' : 'outline'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    position: 'absolute',
    width: WIDTH,
    height: WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
