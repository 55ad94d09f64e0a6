import type {Haptics} from '../../src/services/Haptics';

export class FakeHaptics implements Haptics {
  readonly calls: Array<keyof Haptics> = [];

  tap(): void {
    this.calls.push('tap');
  }

  cue(): void {
    this.calls.push('cue');
  }

  success(): void {
    this.calls.push('success');
  }
}
