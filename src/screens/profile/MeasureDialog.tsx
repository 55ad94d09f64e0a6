import {useState, type ReactElement} from 'react';
import {TextField} from '../../components/TextField';
import {useTasks} from '../../contexts/RuntimeContext';
import {
  createMeasuresSchema,
  getMeasure,
  toDisplayValue,
} from '../../domain/measures';
import type {UserProfile} from '../../domain/profile';
import {SubmitDialog} from '../forms/SubmitDialog';
import {useSaveForm} from '../forms/useSaveForm';
import type {MeasureGroup} from './profileText';

interface Props {
  group: MeasureGroup;
  profile: UserProfile;
  onClose: () => void;
}

export function MeasureDialog({
  group: {title, message, fields},
  profile,
  onClose,
}: Props): ReactElement {
  const {account} = useTasks();
  // A sync can change the units while the user types.
  const [initialProfile] = useState(profile);
  const measures = fields.map(field => getMeasure(field, initialProfile.units));
  const {form, submission} = useSaveForm(
    createMeasuresSchema(measures, initialProfile),
    Object.fromEntries(
      measures.map(measure => [
        measure.field,
        String(toDisplayValue(initialProfile[measure.field], measure)),
      ]),
    ),
    changes => account.updateProfile(changes).then(onClose),
  );
  return (
    <SubmitDialog
      title={title}
      message={message}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}>
      {measures.map(({field, label, unit, isInteger}, index) => (
        <TextField
          key={field}
          control={form.control}
          name={field}
          label={label}
          unit={unit}
          inputMode={isInteger ? 'numeric' : 'decimal'}
          autoFocus={index === 0}
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={submission.submit}
        />
      ))}
    </SubmitDialog>
  );
}
