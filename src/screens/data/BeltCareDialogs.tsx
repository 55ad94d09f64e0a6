import type {ReactElement} from 'react';
import {z} from 'zod';
import {TextField} from '../../components/TextField';
import {useTasks} from '../../contexts/RuntimeContext';
import {intervalHoursSchema} from '../../domain/beltCare';
import type {Device} from '../../domain/device';
import {SubmitDialog} from '../forms/SubmitDialog';
import {useSaveForm} from '../forms/useSaveForm';
import {useSubmission} from '../forms/useSubmission';

const intervalFormSchema = z.object({hours: intervalHoursSchema});

interface Props {
  device: Device;
  onClose: () => void;
}

export function BeltCareDoneDialog({device, onClose}: Props): ReactElement {
  const {beltCare} = useTasks();
  const submission = useSubmission(() =>
    beltCare.markDone(device.id).then(onClose),
  );
  return (
    <SubmitDialog
      title="Belt lubricated?"
      message={`The hours and distance of ${device.name} start again from zero.`}
      submitLabel="Yes, it’s done"
      submission={submission}
      onClose={onClose}
    />
  );
}

export function BeltIntervalDialog({
  device,
  intervalHours,
  onClose,
}: Props & {intervalHours: number}): ReactElement {
  const {beltCare} = useTasks();
  const {form, submission} = useSaveForm(
    intervalFormSchema,
    {hours: String(intervalHours)},
    ({hours}) => beltCare.setIntervalHours(device.id, hours).then(onClose),
  );
  return (
    <SubmitDialog
      title="Belt care interval"
      message="Your pad’s manual says how often its belt needs lubricating."
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="hours"
        label="Hours of use"
        unit="h"
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </SubmitDialog>
  );
}
