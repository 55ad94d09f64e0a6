import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TextField} from '../../components/TextField';
import {fitSegments, type Segment} from '../../domain/program';
import type {Units} from '../../domain/profile';
import {SPEED_UNIT_LABELS} from '../../domain/units';
import {selectActiveDevice} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme/tokens';
import {describeSpeed} from './planText';
import type {ProgramEditor} from './useProgramForm';

/** The width of a duration label at the default text size. */
const MIN_FIELD_WIDTH = 60;

interface Props {
  editor: ProgramEditor;
  index: number;
}

export function SegmentFields({editor, index}: Props): ReactElement {
  const {form, units, segments} = editor;
  const segment = segments[index];
  const minWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const speedLabel = `Speed (${SPEED_UNIT_LABELS[units]})`;
  const fields = [
    {name: 'minutes', label: 'Minutes', inputMode: 'numeric', flex: 3},
    {name: 'seconds', label: 'Seconds', inputMode: 'numeric', flex: 3},
    {name: 'speed', label: speedLabel, inputMode: 'decimal', flex: 4},
  ] as const;
  return (
    <>
      <View style={styles.row}>
        {fields.map(({name, flex, ...fieldProps}) => (
          <View key={name} style={{flex, minWidth}}>
            <TextField
              {...fieldProps}
              control={form.control}
              name={`segments.${index}.${name}`}
              selectTextOnFocus
              dense
            />
          </View>
        ))}
      </View>
      {segment && <FittedSpeedNote segment={segment} units={units} />}
    </>
  );
}

interface NoteProps {
  segment: Segment;
  units: Units;
}

/** Shows when the active pad cannot run the segment's speed. */
function FittedSpeedNote({segment, units}: NoteProps): ReactElement | null {
  const device = useAppSelector(selectActiveDevice);
  const [fitted = segment] = device ? fitSegments([segment], device) : [];
  const speed = describeSpeed(fitted.speedKmh, units);
  return speed === describeSpeed(segment.speedKmh, units) ? null : (
    <AppText aria-live="polite" variant="caption" color="warning">
      {`Your pad will run this at ${speed}.`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
