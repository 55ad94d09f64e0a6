import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Reward} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {formatCount, formatInteger} from '../../domain/format';
import {spacing} from '../../theme/tokens';

interface Props {
  reward: Reward;
  /** Undefined until it is loaded. */
  balance?: number;
  isReadOnly: boolean;
  onRedeem: () => void;
}

export function RewardCard({
  reward,
  balance,
  isReadOnly,
  onRedeem,
}: Props): ReactElement {
  const {title, description, cost, stock} = reward;
  const isInStock = stock > 0;
  const isShort = isInStock && balance !== undefined && balance < cost;
  const stockLabel = isInStock
    ? `${formatInteger(stock)} left`
    : 'Out of stock';
  return (
    <Card style={styles.card}>
      <ListRow icon="gift" title={title} subtitle={description} />
      <View style={styles.row}>
        <View accessible style={styles.price}>
          <View style={styles.cost}>
            <Icon name="star" size={18} color="calories" />
            <AppText variant="bodyStrong" style={styles.price}>
              {formatCount(cost, 'point')}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary">
            {isShort ? 'Not enough points' : stockLabel}
          </AppText>
        </View>
        <Button
          label="Redeem"
          accessibilityLabel={`Redeem ${title}`}
          size="pill"
          isDisabled={
            isReadOnly || !isInStock || isShort || balance === undefined
          }
          onPress={onRedeem}
        />
      </View>
      {isShort && (
        <View style={styles.progress}>
          <ProgressBar
            progress={balance / cost}
            label={`Points for ${title}`}
          />
          <AppText variant="caption" color="textSecondary">
            {`${formatCount(cost - balance, 'point')} to go · ${stockLabel}`}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  price: {flex: 1},
  cost: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  progress: {gap: spacing.sm, marginTop: spacing.md},
});
