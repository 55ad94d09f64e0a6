import type {ReactElement} from 'react';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';

interface Props {
  title: string;
  /** Disables the row, and shows below the title. */
  disabledReason?: string;
  onPress: () => void;
}

/** The last row of a list, which adds an item to it. */
export function AddRow({title, disabledReason, onPress}: Props): ReactElement {
  const color = disabledReason ? 'textSecondary' : 'primary';
  return (
    <ListRow
      leading={<IconBadge icon="plus" color={color} />}
      title={title}
      titleColor={color}
      subtitle={disabledReason}
      trailing={null}
      onPress={disabledReason ? undefined : onPress}
    />
  );
}
