import {useState, type ReactElement} from 'react';
import {ChoiceList} from '../../components/ChoiceList';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {useTasks} from '../../contexts/RuntimeContext';
import {formatMeasure, getMeasure} from '../../domain/measures';
import type {Units, UserProfile} from '../../domain/profile';
import {SubmitDialog} from '../forms/SubmitDialog';
import {useSubmission} from '../forms/useSubmission';
import {MeasureDialog} from './MeasureDialog';
import {
  GOAL_GROUP,
  STRIDE_GROUP,
  UNIT_CHOICES,
  UNIT_NAMES,
  WEIGHT_GROUP,
  type MeasureGroup,
} from './profileText';

export function BodySection({profile}: {profile: UserProfile}): ReactElement {
  const [editedGroup, setEditedGroup] = useState<MeasureGroup>();
  const [isEditingUnits, setIsEditingUnits] = useState(false);
  return (
    <>
      <SectionTitle>Body and goals</SectionTitle>
      <ListGroup>
        {[WEIGHT_GROUP, STRIDE_GROUP, GOAL_GROUP].map(group => (
          <ListRow
            key={group.label}
            title={group.label}
            value={formatGroup(group, profile)}
            onPress={() => setEditedGroup(group)}
          />
        ))}
        <ListRow
          title="Units"
          value={UNIT_NAMES[profile.units]}
          onPress={() => setIsEditingUnits(true)}
        />
      </ListGroup>
      {editedGroup && (
        <MeasureDialog
          group={editedGroup}
          profile={profile}
          onClose={() => setEditedGroup(undefined)}
        />
      )}
      {isEditingUnits && (
        <UnitsDialog
          currentUnits={profile.units}
          onClose={() => setIsEditingUnits(false)}
        />
      )}
    </>
  );
}

interface UnitsDialogProps {
  currentUnits: Units;
  onClose: () => void;
}

function UnitsDialog({currentUnits, onClose}: UnitsDialogProps): ReactElement {
  const {account} = useTasks();
  const [units, setUnits] = useState(currentUnits);
  const submission = useSubmission(() =>
    account.updateProfile({units}).then(onClose),
  );
  return (
    <SubmitDialog title="Units" submission={submission} onClose={onClose}>
      <ChoiceList choices={UNIT_CHOICES} value={units} onChange={setUnits} />
    </SubmitDialog>
  );
}

function formatGroup({fields}: MeasureGroup, profile: UserProfile): string {
  return fields
    .map(field =>
      formatMeasure(profile[field], getMeasure(field, profile.units)),
    )
    .join(' · ');
}
