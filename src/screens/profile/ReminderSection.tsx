import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {Toggle} from '../../components/Toggle';
import {useTasks} from '../../contexts/RuntimeContext';
import {MAX_REMINDER_COUNT, type Reminder} from '../../domain/reminder';
import {useAppSelector} from '../../store/hooks';
import {
  selectAreNotificationsOff,
  selectHaveRemindersFailed,
  selectReminders,
} from '../../store/remindersSlice';
import {spacing} from '../../theme/tokens';
import {useFailureToast} from '../forms/useFailureToast';
import {AddRow} from './AddRow';
import {
  formatDays,
  formatReminderTime,
  REMINDER_APPEARANCE,
} from './reminderText';

export function ReminderSection(): ReactElement {
  const navigation = useNavigation();
  const reminders = useAppSelector(selectReminders);
  const isFull = reminders.length >= MAX_REMINDER_COUNT;
  return (
    <>
      <SectionTitle>Reminders</SectionTitle>
      <ReminderBanners />
      <ListGroup>
        {reminders.map(reminder => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
        <AddRow
          title="Add a reminder"
          disabledReason={
            isFull ? `You can have up to ${MAX_REMINDER_COUNT}` : undefined
          }
          onPress={() => navigation.navigate('Reminder')}
        />
      </ListGroup>
    </>
  );
}

function ReminderBanners(): ReactElement {
  const {reminders} = useTasks();
  const showFailure = useFailureToast();
  const areNotificationsOff = useAppSelector(selectAreNotificationsOff);
  const isBlocked = useAppSelector(
    state => state.reminders.permission === 'blocked',
  );
  const hasFailed = useAppSelector(selectHaveRemindersFailed);
  return (
    <>
      {areNotificationsOff && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          title="Notifications off"
          message="Reminders and updates can’t reach you."
          action={{
            label: isBlocked ? 'Open settings' : 'Turn on',
            onPress: () => reminders.allowNotifications().catch(showFailure),
          }}
        />
      )}
      {hasFailed && (
        <Banner
          tone="error"
          message="Your reminders couldn’t be set."
          action={{label: 'Retry', onPress: () => reminders.refresh()}}
        />
      )}
    </>
  );
}

/** The toggle is the row's sibling, because screen readers skip a nested control. */
function ReminderRow({reminder}: {reminder: Reminder}): ReactElement {
  const navigation = useNavigation();
  const {reminders} = useTasks();
  const showFailure = useFailureToast();
  const isMuted = useAppSelector(selectAreNotificationsOff) && reminder.enabled;
  const {icon, title} = REMINDER_APPEARANCE[reminder.kind];
  const time = formatReminderTime(reminder.time);
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          icon={icon}
          title={title}
          subtitle={`${time} · ${isMuted ? 'Notifications off' : formatDays(reminder.days)}`}
          subtitleColor={isMuted ? 'warning' : undefined}
          trailing={null}
          onPress={() => navigation.navigate('Reminder', {reminder})}
        />
      </View>
      <Toggle
        label={`${title} at ${time}`}
        isOn={reminder.enabled}
        onChange={enabled =>
          reminders.save({...reminder, enabled}).catch(showFailure)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  link: {flex: 1},
});
