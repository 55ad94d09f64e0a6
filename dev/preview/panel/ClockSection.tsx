import {format} from 'date-fns';
import {useState, type ReactElement} from 'react';
import type {Preview} from '../Preview';

const SKIPS = [
  {label: '+10 s', durationMs: 10_000},
  {label: '+1 min', durationMs: 60_000},
  {label: '+5 min', durationMs: 300_000},
  {label: '+30 min', durationMs: 1_800_000},
];

/** A skip renders every status of a walk, so it can take several seconds. */
export function ClockSection({clock}: Preview): ReactElement {
  // A relaunch replaces the clock, and its pending skip never resolves.
  const [skippingClock, setSkippingClock] = useState<Preview['clock']>();
  const isSkipping = skippingClock === clock;
  const skipAhead = async (durationMs: number): Promise<void> => {
    setSkippingClock(clock);
    await clock.skip(durationMs);
    setSkippingClock(undefined);
  };
  return (
    <section>
      <h2>
        Clock: {format(clock.now(), 'EEE d MMM, HH:mm:ss')}
        {isSkipping && ' · skipping…'}
      </h2>
      <div className="row">
        {SKIPS.map(({label, durationMs}) => (
          <button
            key={label}
            disabled={isSkipping}
            onClick={() => skipAhead(durationMs)}>
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
