import {Buffer} from 'buffer';
import {z} from 'zod';
import {MAX_SPEED_KMH} from '../../../domain/counters';
import {capabilitySchema, type DeviceCommand} from '../../../domain/device';
import {parseJson} from '../../../domain/parseJson';
import {workoutModeSchema} from '../../../domain/workout';

export const SERVICE_UUID = '7e4d0001-5a1c-4b8e-9d63-2f0c8a71b5e4';
export const CAPABILITIES_UUID = '7e4d0002-5a1c-4b8e-9d63-2f0c8a71b5e4';
export const COMMAND_UUID = '7e4d0003-5a1c-4b8e-9d63-2f0c8a71b5e4';
export const STATUS_UUID = '7e4d0004-5a1c-4b8e-9d63-2f0c8a71b5e4';

const MAX_MESSAGE_SIZE = 512;

const speedSchema = z.number().min(0).max(MAX_SPEED_KMH);
const counterSchema = z.number().min(0).max(1e8).optional();

const capabilitiesSchema = z
  .object({
    type: z.enum(['pad', 'vibration']),
    model: z.string().max(64),
    /** Unknown names are dropped, so that firmware can add capabilities. */
    capabilities: z
      .array(z.string())
      .transform(names =>
        capabilitySchema.options.filter(name => names.includes(name)),
      ),
    minSpeedKmh: speedSchema.default(0),
    maxSpeedKmh: speedSchema.default(0),
    speedIncrementKmh: speedSchema.default(0),
    inclineRange: z
      .object({
        min: z.number(),
        max: z.number(),
        increment: z.number().positive(),
      })
      .optional(),
    elapsedWrapSec: z.int().positive().optional(),
  })
  .refine(
    ({capabilities, minSpeedKmh, maxSpeedKmh, speedIncrementKmh}) =>
      !capabilities.includes('speed') ||
      (minSpeedKmh > 0 && maxSpeedKmh > minSpeedKmh && speedIncrementKmh > 0),
  )
  .refine(
    ({capabilities, inclineRange}) =>
      !capabilities.includes('incline') || inclineRange !== undefined,
  );

const statusSchema = z.object({
  state: z.enum(['idle', 'running', 'paused']),
  transition: z.enum(['countdown', 'decelerating']).optional(),
  mode: workoutModeSchema.optional(),
  speedKmh: speedSchema,
  inclinePercent: z.number().optional(),
  elapsedSec: counterSchema,
  steps: counterSchema,
  distanceM: counterSchema,
  calories: counterSchema,
});

export type CapabilitiesMessage = z.infer<typeof capabilitiesSchema>;
export type StatusMessage = z.infer<typeof statusSchema>;

function decodeMessage<Message>(
  value: Uint8Array,
  schema: z.ZodType<Message>,
): Message | undefined {
  return value.length > MAX_MESSAGE_SIZE
    ? undefined
    : parseJson(schema, Buffer.from(value).toString('utf8'));
}

export function decodeCapabilities(
  value: Uint8Array,
): CapabilitiesMessage | undefined {
  return decodeMessage(value, capabilitiesSchema);
}

export function decodeStatus(value: Uint8Array): StatusMessage | undefined {
  return decodeMessage(value, statusSchema);
}

export function encodeCommand(command: DeviceCommand): Uint8Array {
  return Uint8Array.from(Buffer.from(JSON.stringify(command), 'utf8'));
}
