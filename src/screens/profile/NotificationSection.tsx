import type {ReactElement} from 'react';
import {ListGroup} from '../../components/ListGroup';
import {SectionTitle} from '../../components/SectionTitle';
import {useTasks} from '../../contexts/RuntimeContext';
import type {Settings} from '../../domain/settings';
import {useAppSelector} from '../../store/hooks';
import {selectAreNotificationsOff} from '../../store/remindersSlice';
import {selectSettings} from '../../store/settingsSlice';
import {ToggleRow} from './ToggleRow';

export function NotificationSection(): ReactElement {
  return (
    <>
      <SectionTitle>Notifications</SectionTitle>
      <ListGroup>
        <NotificationRow
          name="isGoalNotificationEnabled"
          title="Goal reached"
          subtitle="When you meet your daily goal."
        />
        <NotificationRow
          name="isWorkoutNotificationEnabled"
          title="Workout updates"
          subtitle="When a workout is saved or the connection drops while you’re away from Treadle."
        />
      </ListGroup>
    </>
  );
}

interface RowProps {
  name: keyof Settings;
  title: string;
  subtitle: string;
}

function NotificationRow({name, title, subtitle}: RowProps): ReactElement {
  const {settings, reminders} = useTasks();
  const isOn = useAppSelector(state => selectSettings(state)[name]);
  const isMuted = useAppSelector(selectAreNotificationsOff) && isOn;

  async function setEnabled(isEnabled: boolean): Promise<void> {
    await settings.update({[name]: isEnabled});
    if (isEnabled) {
      await reminders.requestPermission();
    }
  }

  return (
    <ToggleRow
      title={title}
      subtitle={isMuted ? 'Notifications off' : subtitle}
      subtitleColor={isMuted ? 'warning' : undefined}
      isOn={isOn}
      onChange={setEnabled}
    />
  );
}
