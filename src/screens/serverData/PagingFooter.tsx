import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';

/** The paging part of an infinite query's result. */
export interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

/** Scrolling loads the next page. The button serves screen readers and retries. */
export function PagingFooter({paging}: {paging: Paging}): ReactElement {
  return paging.isFetchNextPageError ? (
    <Banner
      tone="warning"
      message="Couldn’t load any more."
      action={{label: 'Retry', onPress: paging.fetchNextPage}}
    />
  ) : (
    <Button
      label="Show more"
      variant="text"
      isLoading={paging.isFetchingNextPage}
      onPress={paging.fetchNextPage}
    />
  );
}
