import type {DeviceChannel} from './DeviceChannel';

/** A target not reached by then was lost, or replaced by the remote. */
const TARGET_LIFETIME_MS = 5000;
const TOLERANCE = 0.06;

type Field = 'speedKmh' | 'inclinePercent';

/**
 * For protocols whose one frame sets both speed and incline. It supplies the
 * field that a command leaves unchanged: a target still being approached, or
 * else the reported value, which the remote may have set.
 */
export class CombinedTarget {
  private readonly pending = new Map<Field, {value: number; timeMs: number}>();

  constructor(private readonly channel: DeviceChannel) {
    channel.onStatus(status =>
      this.pending.forEach(({value}, field) => {
        const isReached = Math.abs((status[field] ?? 0) - value) < TOLERANCE;
        if (isReached || status.state !== 'running') {
          this.pending.delete(field);
        }
      }),
    );
  }

  /** Records `value` as the target of `field`, and returns both targets. */
  update(field: Field, value: number): Record<Field, number> {
    this.pending.set(field, {value, timeMs: this.channel.clock.now()});
    return {
      speedKmh: this.getValue('speedKmh'),
      inclinePercent: Math.round(this.getValue('inclinePercent')),
    };
  }

  private getValue(field: Field): number {
    const {clock, status} = this.channel;
    const target = this.pending.get(field);
    return target && clock.now() - target.timeMs < TARGET_LIFETIME_MS
      ? target.value
      : (status?.[field] ?? 0);
  }
}
