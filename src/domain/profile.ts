import {z} from 'zod';

export const PROFILE_LIMITS = {
  displayNameLength: 40,
  weightKg: {min: 20, max: 300},
  strideCm: {min: 30, max: 150},
  goalSteps: {min: 1000, max: 100000},
  goalMinutes: {min: 10, max: 720},
} as const;

export const profileSchema = z.object({
  id: z.string(),
  isGuest: z.boolean(),
  /** Absent for a guest. */
  email: z.string().optional(),
  /** Empty until the user chooses one. */
  displayName: z.string(),
  avatarUrl: z.string().optional(),
  weightKg: z.number(),
  strideCm: z.number(),
  units: z.enum(['km', 'mi']),
  goalSteps: z.int(),
  goalMinutes: z.int(),
  createdAt: z.iso.datetime({offset: true}),
});

export type UserProfile = z.infer<typeof profileSchema>;
export type Units = UserProfile['units'];

export function createGuestProfile(id: string, createdAt: Date): UserProfile {
  return {
    id,
    isGuest: true,
    displayName: '',
    weightKg: 70,
    strideCm: 70,
    units: 'km',
    goalSteps: 6000,
    goalMinutes: 60,
    createdAt: createdAt.toISOString(),
  };
}
