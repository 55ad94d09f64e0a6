import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Redemption} from '../../api/generated';
import {useListRedemptionsInfiniteQuery} from '../../api/rewardsApi';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useToday} from '../../components/useLocalTime';
import {formatCount} from '../../domain/format';
import {toLocalDate, type LocalDate} from '../../domain/localDate';
import {formatDate} from '../../domain/periods';
import type {RootScreenProps} from '../../navigation/routes';
import {sizes, spacing} from '../../theme/tokens';
import {ServerList} from '../serverData/ServerList';

const STATE_APPEARANCE = {
  pending: {
    label: 'Being prepared',
    icon: 'clock-outline',
    color: 'warning',
    fill: 'warningSurface',
  },
  fulfilled: {
    label: 'Sent',
    icon: 'check',
    color: 'success',
    fill: 'successSurface',
  },
  rejected: {
    label: 'Declined, points returned',
    icon: 'close',
    color: 'error',
    fill: 'errorSurface',
  },
} as const;

export function RedemptionsScreen({
  navigation,
}: RootScreenProps<'Redemptions'>): ReactElement {
  const query = useListRedemptionsInfiniteQuery();
  const today = useToday();
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="My rewards" />}>
      <ServerList
        subject="your rewards"
        items={query.data?.pages.flatMap(page => page.redemptions)}
        getKey={redemption => redemption.id}
        renderItem={({item}) => (
          <RedemptionCard redemption={item} today={today} />
        )}
        error={query.error}
        refresh={() => query.refetch({refetchCachedPages: false})}
        paging={query}
        emptyState={
          <EmptyState
            icon="gift-outline"
            title="Nothing redeemed yet"
            message="When you redeem a reward, you can follow it here.">
            <Button
              label="Back to Rewards"
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

interface CardProps {
  redemption: Redemption;
  today: LocalDate;
}

function RedemptionCard({redemption, today}: CardProps): ReactElement {
  const {label, icon, color, fill} = STATE_APPEARANCE[redemption.state];
  const date = formatDate(toLocalDate(new Date(redemption.createdAt)), today);
  return (
    <Card accessible style={styles.card}>
      <ListRow
        leading={<IconBadge icon={icon} color={color} backgroundColor={fill} />}
        title={redemption.rewardTitle}
        subtitle={`${date} · ${formatCount(redemption.cost, 'point')}`}
      />
      <AppText variant="captionStrong" color={color} style={styles.state}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs},
  state: {marginTop: -spacing.sm, marginLeft: sizes.touchTarget + spacing.md},
});
