import {clamp} from '../../domain/clamp';
import {
  selectInclinePercent,
  selectSession,
  setDeviceFigures,
} from '../../store/sessionSlice';
import type {TaskContext} from '../TaskContext';
import type {LinkMonitor} from './LinkMonitor';

/** The time that the deck has to reach a chosen incline. */
const INCLINE_TIMEOUT_MS = 10_000;
const MIN_STEP_PERCENT = 0.5;

/** Shows a chosen incline at once, and otherwise the one that the device reports. */
export class InclineController {
  private targetExpiryMs = 0;

  constructor(
    private readonly context: TaskContext,
    private readonly monitor: LinkMonitor,
  ) {
    const {store} = context;
    monitor.readings.subscribe(({current, status: {inclinePercent = 0}}) => {
      if (inclinePercent === selectInclinePercent(store.getState())) {
        this.targetExpiryMs = 0;
      } else if (current.timeMs >= this.targetExpiryMs) {
        store.dispatch(setDeviceFigures({inclinePercent}));
      }
    });
  }

  step(direction: 1 | -1): void {
    const {store, services} = this.context;
    const {device, reading} = this.monitor;
    const session = selectSession(store.getState());
    const range = device?.inclineRange;
    const isBeltRunning =
      session?.phase === 'running' &&
      reading?.motion === 'belt' &&
      !reading.isDecelerating;
    if (!range || !isBeltRunning || session.mode === 'pet') {
      return;
    }
    const current = selectInclinePercent(store.getState());
    const stepPercent = Math.max(MIN_STEP_PERCENT, range.increment);
    const inclinePercent = clamp(
      Math.round((current + direction * stepPercent) * 10) / 10,
      range,
    );
    if (inclinePercent !== current) {
      this.targetExpiryMs = services.clock.now() + INCLINE_TIMEOUT_MS;
      store.dispatch(setDeviceFigures({inclinePercent}));
      this.monitor.send({cmd: 'setIncline', value: inclinePercent});
    }
  }
}
