import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ConfirmDialog} from '../../components/Dialog';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {useTasks} from '../../contexts/RuntimeContext';
import {PET_TIME_LIMIT_SEC} from '../../domain/session';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/toastSlice';

const ADVICE: ListRowProps[] = [
  {
    icon: 'eye',
    title: 'Stay within reach',
    subtitle: 'Never leave your pet alone on the pad.',
  },
  {
    icon: 'link-variant-off',
    title: 'Never tie the lead to the pad',
    subtitle: 'Your pet must be free to step off.',
  },
  {
    icon: 'heart',
    title: 'Start with a few minutes',
    subtitle: 'Stop if your pet pants, limps or hangs back.',
  },
];

export function PetAdviceDialog({
  onCancel,
}: {
  onCancel: () => void;
}): ReactElement {
  const {settings} = useTasks();
  const dispatch = useAppDispatch();
  function acceptAdvice(): void {
    settings
      .update({hasSeenPetAdvice: true})
      .catch(() =>
        dispatch(showToast('Couldn’t save that. Please try again.')),
      );
  }
  return (
    <ConfirmDialog
      title="Before your pet steps on"
      message={`The belt stays slow and stops after ${PET_TIME_LIMIT_SEC / 60} minutes.`}
      confirmLabel="I understand"
      cancelLabel="Not now"
      onConfirm={acceptAdvice}
      onCancel={onCancel}>
      <View>
        {ADVICE.map(advice => (
          <ListRow key={advice.title} {...advice} />
        ))}
      </View>
    </ConfirmDialog>
  );
}
