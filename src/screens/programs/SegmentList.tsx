import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {Touchable} from '../../components/Touchable';
import {NEW_SEGMENT, PROGRAM_LIMITS} from '../../domain/program';
import {toSegmentValues} from '../../domain/programForm';
import {radius, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import {AddRow} from '../profile/AddRow';
import {describeDuration, describeSpeed} from './planText';
import {SegmentActions} from './SegmentActions';
import {SegmentFields} from './SegmentFields';
import type {ProgramEditor} from './useProgramForm';

const NUMBER_SIZE = 32;
const LIMIT_MESSAGE = `A program has up to ${PROGRAM_LIMITS.segmentCount} segments.`;

/** One row a segment. The selected row shows its fields and actions. */
export function SegmentList({editor}: {editor: ProgramEditor}): ReactElement {
  const {form, units, selectedIndex, selectSegment} = editor;
  const list = useFieldArray({control: form.control, name: 'segments'});
  const segmentCount = list.fields.length;
  const isFull = segmentCount >= PROGRAM_LIMITS.segmentCount;

  function addSegment(): void {
    list.append(toSegmentValues(NEW_SEGMENT, units));
    selectSegment(segmentCount);
  }

  return (
    <>
      <SectionTitle>Segments</SectionTitle>
      <ListGroup>
        {list.fields.map(({id}, index) => (
          <View key={id}>
            <SegmentRow editor={editor} index={index} />
            {index === selectedIndex && (
              <View style={styles.details}>
                <SegmentFields editor={editor} index={index} />
                <SegmentActions editor={editor} list={list} index={index} />
              </View>
            )}
          </View>
        ))}
        <AddRow
          title="Add a segment"
          disabledReason={isFull ? LIMIT_MESSAGE : undefined}
          onPress={addSegment}
        />
      </ListGroup>
    </>
  );
}

interface RowProps {
  editor: ProgramEditor;
  index: number;
}

function SegmentRow({editor, index}: RowProps): ReactElement {
  const {segments, units, selectedIndex, selectSegment} = editor;
  const segment = segments[index];
  const isSelected = index === selectedIndex;
  const summary = segment
    ? `${describeDuration(segment.durationSec)} at ${describeSpeed(segment.speedKmh, units)}`
    : 'Check the time and speed';
  return (
    <Touchable
      aria-label={`Segment ${index + 1}, ${summary}`}
      aria-expanded={isSelected}
      onPress={() => selectSegment(isSelected ? undefined : index)}>
      <ListRow
        leading={<SegmentNumber number={index + 1} isSelected={isSelected} />}
        title={summary}
        titleColor={segment || isSelected ? 'text' : 'error'}
        trailing={
          <Icon
            name={isSelected ? 'chevron-up' : 'chevron-down'}
            color="textSecondary"
          />
        }
      />
    </Touchable>
  );
}

interface NumberProps {
  number: number;
  isSelected: boolean;
}

function SegmentNumber({number, isSelected}: NumberProps): ReactElement {
  const colors = useColors();
  const fill = isSelected ? colors.primary : colors.surfaceVariant;
  return (
    <View style={[styles.number, {backgroundColor: fill}]}>
      <AppText
        variant="captionStrong"
        color={isSelected ? 'onPrimary' : 'primary'}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {gap: spacing.sm, paddingBottom: spacing.sm},
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    marginHorizontal: spacing.xs + 2,
    borderRadius: radius.full,
  },
});
