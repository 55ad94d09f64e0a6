import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Figure} from '../../components/Figure';
import {IconBadge} from '../../components/IconBadge';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {ListSkeleton} from '../../components/Skeleton';
import {useToday} from '../../components/useLocalTime';
import {useTasks} from '../../contexts/RuntimeContext';
import {
  calculateBeltProgress,
  calculateRemainingHours,
  calculateUsedHours,
  getBeltCare,
  isBeltCareDue,
  type BeltCare,
} from '../../domain/beltCare';
import type {Device} from '../../domain/device';
import {formatDistance} from '../../domain/format';
import {toLocalDate} from '../../domain/localDate';
import {formatDate} from '../../domain/periods';
import {selectUnits} from '../../store/accountSlice';
import {
  selectBeltCareByDevice,
  selectHasBeltCareFailed,
} from '../../store/beltCareSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme/tokens';
import {BeltCareDoneDialog, BeltIntervalDialog} from './BeltCareDialogs';

/** Renders nothing for a vibration plate. */
export function BeltCareCard({device}: {device: Device}): ReactElement | null {
  const {beltCare} = useTasks();
  const byDevice = useAppSelector(selectBeltCareByDevice);
  const hasFailed = useAppSelector(selectHasBeltCareFailed);
  const [dialog, setDialog] = useState<'done' | 'interval'>();
  if (device.type !== 'pad') {
    return null;
  }
  if (hasFailed) {
    return (
      <Banner
        tone="error"
        message="Couldn’t load belt care."
        action={{label: 'Retry', onPress: () => beltCare.refresh()}}
      />
    );
  }
  if (!byDevice) {
    return <ListSkeleton />;
  }
  const care = getBeltCare(byDevice, device.id);
  const dialogProps = {device, onClose: () => setDialog(undefined)};
  return (
    <>
      <ListGroup>
        <BeltUse care={care} onMarkDone={() => setDialog('done')} />
        <ListRow
          title="Lubricate every"
          value={`${care.intervalHours} hours`}
          onPress={() => setDialog('interval')}
        />
      </ListGroup>
      {dialog === 'done' && <BeltCareDoneDialog {...dialogProps} />}
      {dialog === 'interval' && (
        <BeltIntervalDialog
          {...dialogProps}
          intervalHours={care.intervalHours}
        />
      )}
    </>
  );
}

interface BeltUseProps {
  care: BeltCare;
  onMarkDone: () => void;
}

function BeltUse({care, onMarkDone}: BeltUseProps): ReactElement {
  const units = useAppSelector(selectUnits);
  const today = useToday();
  const isDue = isBeltCareDue(care);
  const color = isDue ? 'warning' : 'primary';
  const fill = isDue ? 'warningSurface' : 'surfaceVariant';
  return (
    <View style={styles.use}>
      <ListRow
        leading={
          <IconBadge icon="water" color={color} backgroundColor={fill} />
        }
        title={isDue ? 'Belt care is due' : 'Belt care'}
        subtitle={
          care.lubricatedAt
            ? `Last lubricated on ${formatDate(toLocalDate(new Date(care.lubricatedAt)), today)}`
            : 'Counted since you added this pad'
        }
      />
      <View style={styles.figures}>
        <Figure value={String(calculateUsedHours(care))} label="hours used" />
        <Figure value={formatDistance(care.distanceM, units)} label={units} />
        <Figure
          value={String(calculateRemainingHours(care))}
          label="hours left"
        />
      </View>
      <ProgressBar
        label="Belt use since the last lubrication"
        progress={calculateBeltProgress(care)}
        color={isDue ? 'calories' : 'primary'}
      />
      <Button
        label="Mark as done"
        icon="check"
        variant={isDue ? 'primary' : 'tonal'}
        onPress={onMarkDone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  use: {gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg},
  figures: {flexDirection: 'row', marginTop: -spacing.sm},
});
