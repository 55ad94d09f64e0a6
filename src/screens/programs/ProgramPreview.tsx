import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {fitSegments} from '../../domain/program';
import {selectActiveDevice} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme/tokens';
import {describeSegments} from './planText';
import {SpeedProfile} from './SpeedProfile';
import type {ProgramEditor} from './useProgramForm';

/** The valid segments of the form, as the active pad will run them. */
export function ProgramPreview({
  editor: {segments, selectedIndex, units},
}: {
  editor: ProgramEditor;
}): ReactElement {
  const device = useAppSelector(selectActiveDevice);
  const valid = segments.filter(segment => segment !== undefined);
  const selected = segments.find((_, index) => index === selectedIndex);
  const fitted = device ? fitSegments(valid, device) : valid;
  return (
    <Card style={styles.card}>
      <SpeedProfile
        segments={fitted}
        selectedIndex={selected && valid.indexOf(selected)}
      />
      <AppText isCentered variant="captionStrong" color="textSecondary">
        {fitted.length > 0
          ? describeSegments(fitted, units)
          : 'Enter a time and a speed'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingBottom: spacing.md},
});
