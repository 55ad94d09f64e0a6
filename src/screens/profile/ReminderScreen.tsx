import {useState, type ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ChoiceList} from '../../components/ChoiceList';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionTitle} from '../../components/SectionTitle';
import {useTasks} from '../../contexts/RuntimeContext';
import {
  REMINDER_KINDS,
  reminderSchema,
  type Reminder,
} from '../../domain/reminder';
import type {RootScreenProps} from '../../navigation/routes';
import {DeleteButton} from '../forms/DeleteButton';
import {useSaveForm} from '../forms/useSaveForm';
import {DayPicker} from './DayPicker';
import {REMINDER_APPEARANCE} from './reminderText';
import {TimeField} from './TimeField';

const KIND_CHOICES = REMINDER_KINDS.map(value => ({
  value,
  ...REMINDER_APPEARANCE[value],
}));

function createReminder(): Reminder {
  return {
    id: createUuid(),
    kind: 'move',
    time: '15:00',
    days: [1, 2, 3, 4, 5],
    enabled: true,
  };
}

/** Adds or edits a reminder. Saving switches it on, as an alarm clock does. */
export function ReminderScreen({
  route,
}: RootScreenProps<'Reminder'>): ReactElement {
  const {reminders} = useTasks();
  const existing = route.params?.reminder;
  const [initial] = useState(existing ?? createReminder);
  const [isFinished, setIsFinished] = useState(false);
  const finish = (): void => setIsFinished(true);
  const {form, submission} = useSaveForm(reminderSchema, initial, reminder =>
    reminders.save({...reminder, enabled: true}).then(finish),
  );
  const {errorMessage, isSubmitting, submit} = submission;
  return (
    <Screen
      header={
        <ScreenHeader
          title={existing ? 'Edit reminder' : 'New reminder'}
          action={
            existing && (
              <DeleteButton
                noun="reminder"
                onDelete={() => reminders.remove(existing.id).then(finish)}
              />
            )
          }
        />
      }
      footer={
        <>
          {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
          <Button label="Save" isLoading={isSubmitting} onPress={submit} />
        </>
      }>
      <Controller
        control={form.control}
        name="time"
        render={({field}) => (
          <TimeField time={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={form.control}
        name="days"
        render={({field, fieldState}) => (
          <DayPicker
            days={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <SectionTitle>Remind me about</SectionTitle>
      <Controller
        control={form.control}
        name="kind"
        render={({field}) => (
          <ChoiceList
            choices={KIND_CHOICES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <DiscardGuard
        isActive={form.formState.isDirty}
        isFinished={isFinished}
        title="Discard your changes?"
        message="This reminder hasn’t been saved."
        cancelLabel="Keep editing"
      />
    </Screen>
  );
}
