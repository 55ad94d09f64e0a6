import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {TextField} from '../../components/TextField';
import {useIsWindowShort} from '../../components/useIsWindowShort';
import {useTasks} from '../../contexts/RuntimeContext';
import type {RootScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {DeleteButton} from '../forms/DeleteButton';
import {useSubmission} from '../forms/useSubmission';
import {ProgramPreview} from './ProgramPreview';
import {SegmentList} from './SegmentList';
import {useProgramForm} from './useProgramForm';

export function EditProgramScreen({
  route,
}: RootScreenProps<'EditProgram'>): ReactElement {
  const {program, isNew} = route.params;
  const {programs} = useTasks();
  const editor = useProgramForm(program);
  const {form, segments, selectSegment} = editor;
  const {isDirty, errors} = form.formState;
  const [isFinished, setIsFinished] = useState(false);
  const finish = (): void => setIsFinished(true);
  const {submit, isSubmitting, errorMessage} = useSubmission(
    form.handleSubmit(
      edited => programs.save(edited).then(finish),
      () => selectSegment(segments.indexOf(undefined)),
    ),
  );
  const message = errors.segments?.root?.message ?? errorMessage;
  // On a short screen the keyboard leaves no room for a fixed preview.
  const isPreviewFixed = !useIsWindowShort();
  const preview = <ProgramPreview editor={editor} />;
  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title={isNew ? 'New program' : 'Edit program'}
            action={
              !isNew && (
                <DeleteButton
                  noun="program"
                  message={`“${program.name}” will be removed. Your workouts stay in History.`}
                  onDelete={() => programs.remove(program.id).then(finish)}
                />
              )
            }
          />
          {isPreviewFixed && <View style={styles.preview}>{preview}</View>}
        </>
      }
      footer={
        <>
          {message ? <Banner tone="error" message={message} /> : null}
          <Button label="Save" isLoading={isSubmitting} onPress={submit} />
        </>
      }>
      {!isPreviewFixed && preview}
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Morning stroll"
        enterKeyHint="done"
      />
      <SegmentList editor={editor} />
      <DiscardGuard
        isActive={isDirty}
        isFinished={isFinished}
        title="Discard your changes?"
        message="This program hasn’t been saved."
        cancelLabel="Keep editing"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {paddingHorizontal: spacing.screen, paddingBottom: spacing.sm},
});
