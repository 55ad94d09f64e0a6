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
  leaderboardOptIn: z.boolean(),
  communityRulesAccepted: z.boolean(),
  createdAt: z.iso.datetime({offset: true}),
});

export type UserProfile = z.infer<typeof profileSchema>;
export type Units = UserProfile['units'];

const {displayNameLength, weightKg, strideCm, goalSteps, goalMinutes} =
  PROFILE_LIMITS;

export const displayNameSchema = z
  .string()
  .trim()
  .refine(
    name => [...name].length <= displayNameLength,
    `Use ${displayNameLength} characters or fewer.`,
  );

/** The fields that a user can change, within the limits that the server applies. */
export const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    /** The empty string removes the avatar. */
    avatarUrl: z.string(),
    weightKg: z.number().min(weightKg.min).max(weightKg.max),
    strideCm: z.number().min(strideCm.min).max(strideCm.max),
    units: profileSchema.shape.units,
    goalSteps: z.int().min(goalSteps.min).max(goalSteps.max),
    goalMinutes: z.int().min(goalMinutes.min).max(goalMinutes.max),
    leaderboardOptIn: z.boolean(),
    communityRulesAccepted: z.boolean(),
  })
  .partial();

export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export function applyProfileChanges(
  profile: UserProfile,
  changes: ProfileChanges,
): UserProfile {
  const {avatarUrl, ...fields} = {...profile, ...changes};
  return avatarUrl ? {...fields, avatarUrl} : fields;
}

/** The fields that the setup asks for, as a new guest or account has them. */
const SETUP_DEFAULTS = {
  weightKg: 70,
  strideCm: 70,
  units: 'km',
  goalSteps: 6000,
  goalMinutes: 60,
} as const;

export function hasSetupDefaults(profile: UserProfile): boolean {
  return Object.entries(SETUP_DEFAULTS).every(
    ([field, value]) => profile[field as keyof typeof SETUP_DEFAULTS] === value,
  );
}

export function createGuestProfile(id: string, createdAt: Date): UserProfile {
  return {
    id,
    isGuest: true,
    displayName: '',
    ...SETUP_DEFAULTS,
    leaderboardOptIn: false,
    communityRulesAccepted: false,
    createdAt: createdAt.toISOString(),
  };
}
