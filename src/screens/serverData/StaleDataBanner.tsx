import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';

interface Props {
  isOnline: boolean;
  onRetry: () => void;
}

/** Says why a list shows cached data. */
export function StaleDataBanner({isOnline, onRetry}: Props): ReactElement {
  return isOnline ? (
    <Banner
      tone="warning"
      title="Couldn’t refresh this"
      message="You’re seeing what was last loaded."
      action={{label: 'Retry', onPress: onRetry}}
    />
  ) : (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title="You’re offline"
      message="You’re seeing what was last loaded."
    />
  );
}
