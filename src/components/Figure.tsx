import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Skeleton} from './Skeleton';

const TILE_ICON_SIZE = 20;

interface FigureProps {
  value: string;
  label: string;
}

/** A number above its unit. Figures in a row share its width. */
export function Figure({value, label}: FigureProps): ReactElement {
  return (
    <View accessible aria-label={`${value} ${label}`} style={styles.figure}>
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText isCentered variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

interface FigureTileProps extends FigureProps {
  icon: IconName;
  iconColor?: ColorName;
}

/** A figure with an icon on its own card. Tiles in a row share its width. */
export function FigureTile({
  icon,
  iconColor,
  ...figure
}: FigureTileProps): ReactElement {
  return (
    <Card style={styles.tile}>
      <View style={styles.icon}>
        <Icon name={icon} size={TILE_ICON_SIZE} color={iconColor} />
      </View>
      <View style={styles.row}>
        <Figure {...figure} />
      </View>
    </Card>
  );
}

/** A `FigureTile` that is loading. */
export function FigureTileSkeleton(): ReactElement {
  return (
    <Card style={[styles.tile, styles.skeleton]}>
      <Skeleton width="50%" height={26} />
      <Skeleton width="70%" height={14} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: {flex: 1, alignItems: 'center'},
  icon: {height: TILE_ICON_SIZE, justifyContent: 'center'},
  row: {flexDirection: 'row', alignSelf: 'stretch'},
  tile: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  skeleton: {gap: spacing.sm, paddingVertical: spacing.lg},
});
