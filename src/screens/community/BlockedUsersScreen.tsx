import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  useListBlockedUsersQuery,
  useUnblockUserMutation,
} from '../../api/blocksApi';
import type {BlockedUser} from '../../api/generated';
import {toQueryFailure} from '../../api/serverApi';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useAppSelector} from '../../store/hooks';
import {selectIsOnline} from '../../store/syncSlice';
import {spacing} from '../../theme/tokens';
import {ServerList} from '../serverData/ServerList';

export function BlockedUsersScreen(): ReactElement {
  const {data, error, refetch} = useListBlockedUsersQuery();
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Blocked people" />}>
      <ServerList
        subject="the people you’ve blocked"
        items={data?.users}
        getKey={user => user.id}
        renderItem={({item}) => <BlockedUserRow user={item} />}
        error={error}
        refresh={refetch}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title="You haven’t blocked anyone"
            message="To stop seeing someone’s posts, tap the three dots on one of them."
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({user}: {user: BlockedUser}): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const [unblockUser, {isLoading, error}] = useUnblockUserMutation();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={user.displayName} imageUrl={user.avatarUrl} />}
        title={user.displayName}
        subtitle={error && toQueryFailure(error).message}
        subtitleColor="error"
        trailing={
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock ${user.displayName}`}
            variant="tonal"
            size="pill"
            isDisabled={!isOnline}
            isLoading={isLoading}
            onPress={() => unblockUser(user.id)}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: spacing.xs}});
