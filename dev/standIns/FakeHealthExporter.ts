import type {
  HealthAvailability,
  HealthExporter,
  HealthPermission,
  HealthWalk,
} from '../../src/services/HealthExporter';

export class FakeHealthExporter implements HealthExporter {
  readonly storeName = 'Health Connect';
  /** The stored walks, by workout id. */
  readonly walks = new Map<string, HealthWalk>();
  availability: HealthAvailability = 'available';
  permission: HealthPermission = 'denied';
  /** The user's response to the prompt. */
  promptResult: HealthPermission = 'granted';
  /** This many of the next writes and removals reject. */
  pendingFailureCount = 0;
  writeCount = 0;
  openSettingsCount = 0;

  async getAvailability(): Promise<HealthAvailability> {
    return this.availability;
  }

  async checkPermission(): Promise<HealthPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<HealthPermission> {
    if (this.permission === 'denied') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  async writeWalk(walk: HealthWalk): Promise<void> {
    this.checkWritable();
    this.writeCount += 1;
    this.walks.set(walk.id, walk);
  }

  async removeWalk(walk: HealthWalk): Promise<void> {
    this.checkWritable();
    this.walks.delete(walk.id);
  }

  private checkWritable(): void {
    if (this.permission === 'denied') {
      throw new Error('health store refused the change: permission is denied');
    }
    if (this.pendingFailureCount > 0) {
      this.pendingFailureCount -= 1;
      throw new Error('health store failed: pendingFailureCount is positive');
    }
  }
}
