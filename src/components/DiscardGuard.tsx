import {
  StackActions,
  useIsFocused,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {ConfirmDialog} from './Dialog';

interface Props {
  isActive: boolean;
  /** Closes the screen without asking: set it after a save or a deletion. */
  isFinished?: boolean;
  title: string;
  message: string;
  cancelLabel: string;
}

/** While `isActive`, asks before any back button or gesture closes the screen. */
export function DiscardGuard({
  isActive,
  isFinished = false,
  ...text
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive && !isFinished, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
    // Done on a Summary that covers this screen would otherwise have no visible effect.
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
  });
  // In an effect, so that the guard is inactive by then, and only with the
  // focus, because `goBack` closes the topmost screen.
  const shouldClose = useIsFocused() && isFinished;
  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [navigation, shouldClose]);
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
