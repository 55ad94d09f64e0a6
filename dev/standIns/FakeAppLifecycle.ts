import {createEmitter, type Unsubscribe} from '../../src/domain/subscription';
import type {AppLifecycle} from '../../src/services/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private isInForeground = true;
  private readonly changes = createEmitter<boolean>();

  isForeground(): boolean {
    return this.isInForeground;
  }

  onChange(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.changes.emit(isForeground);
  }
}
