import type {ReactElement} from 'react';
import type {UseFieldArrayReturn} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {PROGRAM_LIMITS} from '../../domain/program';
import type {ProgramValues} from '../../domain/programForm';
import {spacing} from '../../theme/tokens';
import type {ProgramEditor} from './useProgramForm';

interface Props {
  editor: ProgramEditor;
  list: UseFieldArrayReturn<ProgramValues, 'segments'>;
  index: number;
}

export function SegmentActions({editor, list, index}: Props): ReactElement {
  const {form, selectSegment} = editor;
  const segmentCount = list.fields.length;

  function moveSegment(newIndex: number): void {
    list.move(index, newIndex);
    selectSegment(newIndex);
  }

  function duplicateSegment(): void {
    const values = form.getValues(`segments.${index}`);
    list.insert(index + 1, values, {shouldFocus: false});
    selectSegment(index + 1);
  }

  function removeSegment(): void {
    list.remove(index);
    selectSegment(undefined);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-up"
        label="Move earlier"
        disabled={index === 0}
        onPress={() => moveSegment(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label="Move later"
        disabled={index === segmentCount - 1}
        onPress={() => moveSegment(index + 1)}
      />
      <IconButton
        icon="content-copy"
        label="Duplicate segment"
        disabled={segmentCount >= PROGRAM_LIMITS.segmentCount}
        onPress={duplicateSegment}
      />
      <IconButton
        icon="trash-can-outline"
        label="Remove segment"
        color="error"
        disabled={segmentCount === 1}
        onPress={removeSegment}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  remove: {marginLeft: 'auto'},
});
