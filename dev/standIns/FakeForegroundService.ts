import {createEmitter, type Unsubscribe} from '../../src/domain/subscription';
import type {AppLifecycle} from '../../src/services/AppLifecycle';
import type {
  ForegroundAction,
  ForegroundContent,
  ForegroundService,
} from '../../src/services/ForegroundService';

/** Like Android, it refuses to start while the app is in the background. */
export class FakeForegroundService implements ForegroundService {
  /** Null while the service is stopped. */
  content: ForegroundContent | null = null;
  showCount = 0;
  shouldFail = false;
  private readonly actions = createEmitter<ForegroundAction>();

  constructor(private readonly lifecycle: AppLifecycle) {}

  async show(content: ForegroundContent): Promise<void> {
    if (this.shouldFail) {
      throw new Error('foreground service failed: shouldFail is true');
    }
    if (!this.content && !this.lifecycle.isForeground()) {
      throw new Error('foreground service start refused in the background');
    }
    this.content = content;
    this.showCount += 1;
  }

  async stop(): Promise<void> {
    this.content = null;
  }

  onAction(listener: (action: ForegroundAction) => void): Unsubscribe {
    return this.actions.subscribe(listener);
  }

  pressAction(action: ForegroundAction): void {
    if (!this.content?.actions.includes(action)) {
      throw new Error(`the notification has no action "${action}"`);
    }
    this.actions.emit(action);
  }
}
