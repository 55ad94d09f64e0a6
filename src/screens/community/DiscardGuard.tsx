import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {ConfirmDialog} from '../../components/Dialog';

/** While `isActive`, asks before any back button or gesture closes the screen. */
export function DiscardGuard({
  isActive,
}: {
  isActive: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  return blockedAction ? (
    <ConfirmDialog
      isDestructive
      title="Discard this post?"
      message="What you’ve added will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep writing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  ) : null;
}
