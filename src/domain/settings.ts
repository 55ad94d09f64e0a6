import {z} from 'zod';

/** Preferences that belong to the phone and are not synced. */
export const settingsSchema = z.object({
  isAutoRecordEnabled: z.boolean().default(true),
  isCrashReportingEnabled: z.boolean().default(true),
  isHealthExportEnabled: z.boolean().default(false),
  isGoalNotificationEnabled: z.boolean().default(true),
  isWorkoutNotificationEnabled: z.boolean().default(true),
  hasSeenPetAdvice: z.boolean().default(false),
  hasSeenSetupOffer: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
