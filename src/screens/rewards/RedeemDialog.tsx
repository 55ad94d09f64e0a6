import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import type {Reward} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmDialog, Dialog} from '../../components/Dialog';
import {useRuntime} from '../../contexts/RuntimeContext';
import {formatCount} from '../../domain/format';
import {
  RewardRedeemer,
  type RedemptionOutcome,
} from '../../tasks/community/RewardRedeemer';
import {useAction} from '../forms/useAction';

interface Props {
  reward: Reward;
  /** The balance when the dialog opened. */
  balance: number;
  userId: string;
  onClose: () => void;
}

/** The cost can exceed the balance when the operator raises it while the dialog is open. */
function describeCost(cost: number, balance: number): string {
  const remainder =
    cost > balance
      ? `You have ${formatCount(balance, 'point')}.`
      : `You’ll have ${formatCount(balance - cost, 'point')} left.`;
  return `It costs ${formatCount(cost, 'point')}. ${remainder}`;
}

export function RedeemDialog({
  reward,
  balance,
  userId,
  onClose,
}: Props): ReactElement {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [redeemer] = useState(
    () => new RewardRedeemer(runtime, userId, reward.id),
  );
  const [outcome, setOutcome] = useState<RedemptionOutcome>();
  const {run, isRunning, errorMessage} = useAction(async () => {
    setOutcome(await redeemer.redeem(reward.cost));
    runtime.services.haptics.success();
  });

  function openRedemptions(): void {
    onClose();
    navigation.navigate('Redemptions');
  }

  return outcome ? (
    <Dialog
      title="Reward redeemed"
      message={
        outcome === 'new'
          ? `We’ve got your request for “${reward.title}” and will e-mail you about it.`
          : `That completes your earlier request for “${reward.title}”, so you’ve paid only once. We’ll e-mail you about it.`
      }
      onDismiss={onClose}>
      <Button label="Done" onPress={onClose} />
      <Button
        label="See my rewards"
        variant="tonal"
        onPress={openRedemptions}
      />
    </Dialog>
  ) : (
    <ConfirmDialog
      title={`Redeem “${reward.title}”?`}
      message={describeCost(reward.cost, balance)}
      confirmLabel="Redeem"
      isLoading={isRunning}
      onConfirm={run}
      onCancel={onClose}>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
    </ConfirmDialog>
  );
}
