import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {z} from 'zod';
import {TextField} from '../../components/TextField';
import {useTasks} from '../../contexts/RuntimeContext';
import {deviceNameSchema, type Device} from '../../domain/device';
import {useAppSelector} from '../../store/hooks';
import {selectIsLinkBusy} from '../../tasks/workout/waitUntilSessionEnds';
import {SubmitDialog} from '../forms/SubmitDialog';
import {useSaveForm} from '../forms/useSaveForm';
import {useSubmission} from '../forms/useSubmission';

const renameSchema = z.object({name: deviceNameSchema});

interface Props {
  device: Device;
  onClose: () => void;
}

export function RenameDeviceDialog({device, onClose}: Props): ReactElement {
  const {devices} = useTasks();
  const {form, submission} = useSaveForm(
    renameSchema,
    {name: device.name},
    ({name}) => devices.renameDevice(device.id, name).then(onClose),
  );
  return (
    <SubmitDialog
      title="Rename device"
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </SubmitDialog>
  );
}

export function RemoveDeviceDialog({device, onClose}: Props): ReactElement {
  const navigation = useNavigation();
  const {devices} = useTasks();
  const submission = useSubmission(
    () => devices.removeDevice(device.id).then(() => navigation.goBack()),
    useAppSelector(selectIsLinkBusy),
  );
  return (
    <SubmitDialog
      isDestructive
      title={`Remove ${device.name}?`}
      message="Its workouts stay in your history, and you can add it again at any time."
      submitLabel="Remove"
      submission={submission}
      onClose={onClose}
    />
  );
}
