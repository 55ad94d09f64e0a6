import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {useTasks} from '../../contexts/RuntimeContext';
import {formatCount} from '../../domain/format';
import {selectMergeOffer, type MergeOffer} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {selectIsSessionActive} from '../../store/sessionSlice';
import {useAction} from '../forms/useAction';

/** Offers the guest's workouts after a sign-in, once no session is active. */
export function GuestMergeDialog(): ReactElement | null {
  const offer = useAppSelector(selectMergeOffer);
  const isSessionActive = useAppSelector(selectIsSessionActive);
  return offer && !isSessionActive ? <OfferDialog {...offer} /> : null;
}

function OfferDialog({workoutCount}: MergeOffer): ReactElement {
  const {account} = useTasks();
  const accept = useAction(() => account.acceptGuestMerge());
  const decline = useAction(() => account.declineGuestMerge());
  const errorMessage = accept.errorMessage ?? decline.errorMessage;
  const pronoun = workoutCount === 1 ? 'it' : 'them';
  return (
    <Dialog
      title="Bring your workouts along?"
      message={`This phone has ${formatCount(workoutCount, 'guest workout')}. Add ${pronoun} to your account to back ${pronoun} up and collect the points.`}>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <Button
        label="Add to my account"
        isLoading={accept.isRunning}
        isDisabled={decline.isRunning}
        onPress={accept.run}
      />
      <Button
        label="Keep separate"
        variant="tonal"
        isLoading={decline.isRunning}
        isDisabled={accept.isRunning}
        onPress={decline.run}
      />
    </Dialog>
  );
}
