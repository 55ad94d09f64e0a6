import type {CancelTimer, Clock} from '../services/Clock';

/** A command older than this is discarded: a late start is an unasked start. */
const COMMAND_EXPIRY_MS = 5000;
/** How long an incomplete write delays commands that are not urgent. */
const WRITE_TIMEOUT_MS = 2000;
const POLL_KEY = 'poll';

export interface QueuedCommand {
  /** A new command replaces a queued one with the same key. */
  key: string;
  /** While false, this command and later ones wait, and polling continues. */
  isReady?(): boolean;
  /** Called at most once. Returning undefined leaves the write slot free. */
  write(): Promise<unknown> | undefined;
  /** The time until the next write slot, if not the write interval. */
  gapMs?: number;
}

export interface Poll {
  intervalMs: number;
  /**
   * Set where the device accepts a poll halfway between two write slots. A burst
   * of commands then neither stops the polls nor waits for one.
   */
  fitsBetweenSlots?: boolean;
  /** It may return undefined only after it has called `stopPolling`. */
  write(): Promise<unknown> | undefined;
}

interface Entry {
  command: QueuedCommand;
  queuedAtMs: number;
}

interface LastWrite {
  key: string;
  /** The start of the write, then its completion. */
  timeMs: number;
  gapMs: number;
  isPending: boolean;
}

/**
 * Spaces the writes to one device by its write interval. It never repeats a
 * write. Timers only call `drain`, so any other event can replace them.
 */
export class CommandQueue {
  private entries: Entry[] = [];
  private urgentCommand?: QueuedCommand;
  private poll?: Poll;
  private lastWrite?: LastWrite;
  private lastPollMs = -Infinity;
  private cancelTimer?: CancelTimer;
  private isDraining = false;
  private isClosed = false;

  constructor(
    private readonly clock: Clock,
    readonly writeIntervalMs: number,
  ) {}

  enqueue(command: QueuedCommand): void {
    const entry = {command, queuedAtMs: this.clock.now()};
    const index = this.entries.findIndex(
      other => other.command.key === command.key,
    );
    this.entries[index < 0 ? this.entries.length : index] = entry;
    this.drain();
  }

  /** Discards queued commands. `command` takes the next slot and never expires. */
  enqueueUrgent(command: QueuedCommand): void {
    this.entries = [];
    this.urgentCommand = command;
    this.drain();
  }

  /** Writes `poll` in the slots that no command takes. */
  startPolling(poll: Poll): void {
    this.poll = poll;
    this.drain();
  }

  stopPolling(): void {
    this.poll = undefined;
  }

  /** Performs the write that is due, if any, and schedules the next call. */
  drain(): void {
    if (this.isClosed || this.isDraining) {
      return;
    }
    const nowMs = this.clock.now();
    if (this.lastWrite && this.lastWrite.timeMs > nowMs) {
      // The system time was set back.
      this.lastWrite.timeMs = nowMs;
    }
    this.entries = this.entries.filter(
      entry => Math.abs(nowMs - entry.queuedAtMs) <= COMMAND_EXPIRY_MS,
    );
    this.isDraining = true;
    try {
      while (this.getDelayMs() === 0) {
        this.writeNext();
      }
    } finally {
      this.isDraining = false;
    }
    this.cancelTimer?.();
    const delayMs = this.getDelayMs();
    this.cancelTimer =
      delayMs === undefined
        ? undefined
        : this.clock.setTimeout(() => this.drain(), delayMs);
  }

  close(): void {
    this.isClosed = true;
    this.cancelTimer?.();
  }

  /** The time until the next write, or undefined if nothing can be written. */
  private getDelayMs(): number | undefined {
    const hasCommand = Boolean(this.urgentCommand ?? this.getReadyEntry());
    if (this.isClosed || (!hasCommand && !this.poll)) {
      return undefined;
    }
    if (!this.lastWrite) {
      return 0;
    }
    const {timeMs, gapMs, isPending} = this.lastWrite;
    const idleGapMs = this.poll && !hasCommand ? this.poll.intervalMs : 0;
    const requiredGapMs = Math.max(
      this.isPollDueBetweenSlots()
        ? this.halfIntervalMs
        : Math.max(gapMs, idleGapMs),
      isPending && !this.urgentCommand ? WRITE_TIMEOUT_MS : 0,
    );
    return Math.max(0, timeMs + requiredGapMs - this.clock.now());
  }

  private get halfIntervalMs(): number {
    return this.writeIntervalMs / 2;
  }

  private isPollDueBetweenSlots(): boolean {
    const {poll, lastWrite} = this;
    if (!poll?.fitsBetweenSlots || !lastWrite || this.urgentCommand) {
      return false;
    }
    const pollTimeMs = lastWrite.timeMs + this.halfIntervalMs;
    return (
      lastWrite.key !== POLL_KEY &&
      Math.abs(pollTimeMs - this.lastPollMs) >= poll.intervalMs
    );
  }

  private getReadyEntry(): Entry | undefined {
    const entry = this.entries[0];
    return entry?.command.isReady?.() === false ? undefined : entry;
  }

  private writeNext(): void {
    const {poll, urgentCommand} = this;
    const entry = this.getReadyEntry();
    // Repeats alternate with polls; otherwise no status could confirm them.
    const isPollDue = poll && urgentCommand?.key === this.lastWrite?.key;
    if (poll && this.isPollDueBetweenSlots()) {
      this.writePoll(poll, this.halfIntervalMs);
    } else if (urgentCommand && !isPollDue) {
      this.urgentCommand = undefined;
      this.writeCommand(urgentCommand);
    } else if (entry && !urgentCommand) {
      this.entries.shift();
      this.writeCommand(entry.command);
    } else if (poll) {
      this.writePoll(poll);
    }
  }

  private writePoll({write}: Poll, gapMs?: number): void {
    this.lastPollMs = this.clock.now();
    this.writeCommand({key: POLL_KEY, write, gapMs});
  }

  private writeCommand({key, write, gapMs}: QueuedCommand): void {
    const completion = write();
    if (!completion) {
      return;
    }
    const lastWrite = {
      key,
      timeMs: this.clock.now(),
      gapMs: gapMs ?? this.writeIntervalMs,
      isPending: true,
    };
    this.lastWrite = lastWrite;
    // A failed write equals a lost one: only a status confirms a command.
    const handleCompletion = (): void => {
      lastWrite.isPending = false;
      lastWrite.timeMs = this.clock.now();
      this.drain();
    };
    completion.then(handleCompletion, handleCompletion);
  }
}
