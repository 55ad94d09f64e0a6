import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import type {Reward} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmDialog, Dialog} from '../../components/Dialog';
import {useServices} from '../../contexts/RuntimeContext';
import {formatCount} from '../../domain/format';
import {useAction} from '../auth/useAction';

interface Props {
  reward: Reward;
  /** The balance when the dialog opened. */
  balance: number;
  redeem: (rewardId: string) => Promise<void>;
  onClose: () => void;
}

export function RedeemDialog({
  reward,
  balance,
  redeem,
  onClose,
}: Props): ReactElement {
  const navigation = useNavigation();
  const {haptics} = useServices();
  const [isRedeemed, setIsRedeemed] = useState(false);
  const {run, isRunning, errorMessage} = useAction(async () => {
    await redeem(reward.id);
    haptics.success();
    setIsRedeemed(true);
  });

  function openRedemptions(): void {
    onClose();
    navigation.navigate('Redemptions');
  }

  return isRedeemed ? (
    <Dialog
      title="Reward redeemed"
      message={`We’ve got your request for “${reward.title}” and will e-mail you about it.`}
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
      message={`It costs ${formatCount(reward.cost, 'point')}. You’ll have ${formatCount(balance - reward.cost, 'point')} left.`}
      confirmLabel="Redeem"
      isLoading={isRunning}
      onConfirm={run}
      onCancel={onClose}>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
    </ConfirmDialog>
  );
}
