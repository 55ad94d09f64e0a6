import {createEmitter, type Unsubscribe} from '../../src/domain/subscription';
import type {NetworkMonitor} from '../../src/services/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  private readonly changes = createEmitter<boolean>();

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}
