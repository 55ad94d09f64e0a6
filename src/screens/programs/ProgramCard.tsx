import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import type {Device} from '../../domain/device';
import {fitSegments, type Program} from '../../domain/program';
import {selectUnits} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {sizes, spacing} from '../../theme/tokens';
import {describeSegments} from './planText';
import {SpeedProfile} from './SpeedProfile';

interface Props {
  program: Program;
  device: Device;
  isSelected?: boolean;
  /** Without it the card is not a button. */
  onPress?: () => void;
  /** The button in the card's corner. */
  action?: {icon: IconName; label: string; onPress: () => void};
}

/** A program's name, length, speed range and profile, as `device` will run it. */
export function ProgramCard({
  program,
  device,
  isSelected = false,
  onPress,
  action,
}: Props): ReactElement {
  const units = useAppSelector(selectUnits);
  const segments = fitSegments(program.segments, device);
  const description = describeSegments(segments, units);
  return (
    <View>
      <Touchable
        aria-label={`${program.name}, ${description}`}
        aria-selected={isSelected}
        disabled={!onPress}
        onPress={onPress}>
        <Card style={styles.card}>
          <View style={styles.titles}>
            <View style={styles.nameRow}>
              <AppText variant="section" numberOfLines={2} style={styles.name}>
                {program.name}
              </AppText>
              {isSelected && (
                <Icon name="check-circle" size={20} color="success" />
              )}
            </View>
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          </View>
          <SpeedProfile segments={segments} />
        </Card>
      </Touchable>
      {action && (
        <IconButton {...action} color="textSecondary" style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: spacing.md},
  titles: {marginRight: sizes.touchTarget},
  nameRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flexShrink: 1},
  action: {position: 'absolute', top: spacing.sm, right: spacing.xs},
});
