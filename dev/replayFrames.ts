import {Buffer} from 'buffer';
import {z} from 'zod';
import {expandUuid} from '../src/devices/gatt';
import type {Protocol} from '../src/devices/Protocol';
import type {DeviceStatus} from '../src/domain/device';
import {KM_PER_MILE} from '../src/domain/units';

const TOLERANCE = 1e-6;

const hexSchema = z.string().regex(/^([0-9a-f]{2})*$/i, 'expected hex bytes');
const valueSchema = z.number().optional();

const entrySchema = z.object({
  hex: hexSchema,
  direction: z.enum(['notify', 'write']),
  characteristic: z.string(),
  /** The notification boundaries of a split frame. */
  chunks: z.array(hexSchema).optional(),
  /** Marks an incomplete frame, which is decoded but not compared. */
  frameFormat: z.string().optional(),
  targetUnit: z.enum(['kmh', 'mph']).optional(),
  expected: z
    .object({
      type: z.string().default('status'),
      speedKmh: valueSchema,
      speedMph: valueSchema,
      elapsedSec: valueSchema,
      distanceM: valueSchema,
      steps: valueSchema,
      caloriesKcal: valueSchema,
    })
    .optional(),
});

export const frameLogSchema = z.array(entrySchema);

type Entry = z.infer<typeof entrySchema>;

export interface ReplayResult {
  /** One item for each `notify` entry. */
  statuses: (DeviceStatus | null)[];
  mismatches: string[];
}

function findMismatches(
  {expected, frameFormat}: Entry,
  status: DeviceStatus | undefined,
): string[] {
  if (expected?.type !== 'status' || frameFormat) {
    return [];
  }
  const actualValues = {
    speedKmh: status?.speedKmh,
    speedMph: status && status.speedKmh / KM_PER_MILE,
    elapsedSec: status?.elapsedSec,
    distanceM: status?.distanceM,
    steps: status?.steps,
    caloriesKcal: status?.calories,
  };
  const expectedValues = new Map(Object.entries(expected));
  return Object.entries(actualValues).flatMap(([field, actual]) => {
    const value = expectedValues.get(field);
    return typeof value !== 'number' ||
      (actual !== undefined && Math.abs(actual - value) < TOLERANCE)
      ? []
      : [`${field} is ${actual}, expected ${value}`];
  });
}

/** Feeds the entries, in order, to one instance of the protocol's decoder. */
export function replayFrames(
  protocol: Protocol,
  entries: Entry[],
): ReplayResult {
  const decodeStatuses = protocol.createStatusDecoder();
  const result: ReplayResult = {statuses: [], mismatches: []};
  entries.forEach((entry, index) => {
    if (entry.direction !== 'notify') {
      return;
    }
    if (
      expandUuid(entry.characteristic.toLowerCase()) !== protocol.statusUuid
    ) {
      result.statuses.push(null);
      return;
    }
    const unit =
      entry.targetUnit ??
      (entry.expected?.speedMph === undefined ? 'kmh' : 'mph');
    const status = (entry.chunks ?? [entry.hex])
      .flatMap(hex => decodeStatuses(Buffer.from(hex, 'hex'), unit))
      .at(-1);
    result.statuses.push(status ?? null);
    result.mismatches.push(
      ...findMismatches(entry, status).map(text => `entry ${index}: ${text}`),
    );
  });
  return result;
}
