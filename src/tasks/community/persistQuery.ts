import {Mutex} from 'async-mutex';
import {getUserKeyPrefix} from '../../storage/userKeys';
import {observeStore} from '../../store/observeStore';
import type {TaskContext} from '../TaskContext';
import type {CachedQuery} from './cachedQueries';

/**
 * Restores `query` from the storage of `userId`, then stores each change.
 * The returned function stops that and removes the stored copy.
 */
export function persistQuery(
  {services, store}: TaskContext,
  userId: string,
  query: CachedQuery,
): () => void {
  const {storage, crashReporter} = services;
  const key = `${getUserKeyPrefix(userId)}cache/${query.name}`;
  const mutex = new Mutex();
  let isStopped = false;
  let isRetained = false;

  /** Keeps the order of storage calls, so that no write follows the removal. */
  function enqueue(operation: () => Promise<void>): void {
    mutex
      .runExclusive(operation)
      .catch(error => crashReporter.recordError('storage', error));
  }

  function retainOnce(data: unknown): void {
    if (!isRetained) {
      isRetained = true;
      query.retain(store.dispatch, data);
    }
  }

  enqueue(async () => {
    const text = (await storage.getMany([key]))[key];
    if (text && !isStopped && query.select(store.getState()) === undefined) {
      const data = query.schema.parse(JSON.parse(text));
      query.restore(store.dispatch, data);
      retainOnce(data);
    }
  });

  const unsubscribe = observeStore(store, query.select, data => {
    if (data !== undefined && !isStopped) {
      retainOnce(data);
      enqueue(() => storage.setMany({[key]: JSON.stringify(data)}));
    }
  });

  return () => {
    isStopped = true;
    unsubscribe();
    enqueue(() => storage.removeMany([key]));
  };
}
