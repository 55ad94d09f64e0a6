import type {KeepAwake} from '../../src/services/KeepAwake';

export class FakeKeepAwake implements KeepAwake {
  private readonly locks = new Set<symbol>();

  get isActive(): boolean {
    return this.locks.size > 0;
  }

  acquire(): () => void {
    const lock = Symbol();
    this.locks.add(lock);
    return () => {
      this.locks.delete(lock);
    };
  }
}
