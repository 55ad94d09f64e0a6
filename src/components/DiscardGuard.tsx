import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {ConfirmDialog} from './Dialog';

interface Props {
  isActive: boolean;
  title: string;
  message: string;
  cancelLabel: string;
}

/** While `isActive`, asks before any back button or gesture closes the screen. */
export function DiscardGuard({isActive, ...text}: Props): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  return blockedAction ? (
    <ConfirmDialog
      {...text}
      isDestructive
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  ) : null;
}
