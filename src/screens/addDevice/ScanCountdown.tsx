import {useEffect, useState, type ReactElement} from 'react';
import {ProgressBar} from '../../components/ProgressBar';
import {useServices} from '../../contexts/RuntimeContext';
import {formatCount} from '../../domain/format';
import {SCAN_DURATION_MS} from '../../tasks/connection/DeviceScanner';
import {ScanHero} from './ScanHero';

const TICK_MS = 250;

/** Counts down from the moment at which it is mounted. */
export function ScanCountdown(): ReactElement {
  const {clock} = useServices();
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const startMs = clock.now();
    const intervalId = setInterval(
      () => setElapsedMs(clock.now() - startMs),
      TICK_MS,
    );
    return () => clearInterval(intervalId);
  }, [clock]);
  const remainingSec = Math.max(
    1,
    Math.ceil((SCAN_DURATION_MS - elapsedMs) / 1000),
  );
  return (
    <ScanHero
      isPulsing
      title="Looking for devices…"
      caption={`${formatCount(remainingSec, 'second')} left`}>
      <ProgressBar
        label="Search progress"
        progress={elapsedMs / SCAN_DURATION_MS}
        trackColor="segmentTrack"
      />
    </ScanHero>
  );
}
