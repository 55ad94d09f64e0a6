import {z} from 'zod';
import {VIBRATION_MODES, type WorkoutMode} from './workout';

export const MAX_DEVICE_NAME_LENGTH = 40;

/** A device name as the user types it. */
export const deviceNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(
    MAX_DEVICE_NAME_LENGTH,
    `Use at most ${MAX_DEVICE_NAME_LENGTH} characters.`,
  );

export const capabilitySchema = z.enum([
  'speed',
  'incline',
  'auto',
  'pet',
  'intensity',
  ...VIBRATION_MODES,
]);

export type Capability = z.infer<typeof capabilitySchema>;

/** What a device reports about itself on connection. */
const deviceDescriptionSchema = z.object({
  protocol: z.string(),
  type: z.enum(['pad', 'vibration']),
  model: z.string(),
  capabilities: z.array(capabilitySchema),
  /** Zero on a device without the `speed` capability, as are the next two. */
  minSpeedKmh: z.number(),
  maxSpeedKmh: z.number(),
  speedIncrementKmh: z.number(),
  /** In percent. Present with the `incline` capability. */
  inclineRange: z
    .object({min: z.number(), max: z.number(), increment: z.number()})
    .optional(),
  /** The unit in which the device interprets a speed target on the wire. */
  targetUnit: z.enum(['kmh', 'mph']),
});

export type DeviceDescription = z.infer<typeof deviceDescriptionSchema>;
export type DeviceType = DeviceDescription['type'];
export type TargetUnit = DeviceDescription['targetUnit'];

/** A device that the user saved. It belongs to the phone, not to an account. */
export const deviceSchema = deviceDescriptionSchema.extend({
  id: z.string(),
  bleId: z.string(),
  /** The Bluetooth name, which selects model quirks. `name` is the user's. */
  advertisedName: z.string(),
  name: z.string(),
  /** True once the device has held a speed target correctly. */
  isTargetUnitVerified: z.boolean(),
  presetSpeedsKmh: z.array(z.number()),
  lastConnectedAt: z.iso.datetime().optional(),
});

export type Device = z.infer<typeof deviceSchema>;

/** Speeds are in km/h and inclines in percent, whatever the wire uses. */
export type DeviceCommand =
  | {cmd: 'start' | 'pause' | 'stop'}
  | {cmd: 'setSpeed' | 'setIncline' | 'setIntensity'; value: number}
  | {cmd: 'setMode'; value: WorkoutMode};

export interface DeviceStatus {
  /** `running` while the belt moves or the plate vibrates, also when slowing. */
  state: 'idle' | 'running' | 'paused';
  /** Set where the protocol reports it. A countdown ends in a moving belt. */
  transition?: 'countdown' | 'decelerating';
  /** True when `running` means vibration and not the belt. */
  isVibrating?: boolean;
  speedKmh: number;
  inclinePercent?: number;
  /** Raw counters. Each can start above zero, reset, wrap or be absent. */
  elapsedSec?: number;
  steps?: number;
  distanceM?: number;
  calories?: number;
}
