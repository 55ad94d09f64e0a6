import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {ListRow, type ListRowProps} from '../../components/ListRow';

const TIPS: ListRowProps[] = [
  {
    icon: 'power',
    title: 'Wake it up',
    subtitle: 'Switch it on, then press a button on its remote.',
  },
  {
    icon: 'cellphone-off',
    title: 'Close other fitness apps',
    subtitle: 'Most devices talk to one app on one phone at a time.',
  },
  {
    icon: 'map-marker-radius',
    title: 'Move closer',
    subtitle: 'On Android 11 and earlier, also turn on Location.',
  },
  {
    icon: 'restart',
    title: 'Restart it',
    subtitle: 'Switch it off at the mains for ten seconds.',
  },
];

export function PairingHelpDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  return (
    <Dialog title="Can’t see your device?" onDismiss={onClose}>
      <View>
        {TIPS.map(tip => (
          <ListRow key={tip.title} {...tip} />
        ))}
      </View>
      <Button label="Got it" onPress={onClose} />
    </Dialog>
  );
}
