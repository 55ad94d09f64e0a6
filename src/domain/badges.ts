import type {Units} from './profile';
import type {LifetimeSummary} from './records';
import {convertFromKm} from './units';

export const BADGE_KINDS = ['steps', 'distance', 'streak'] as const;
const BADGE_TIERS = ['bronze', 'silver', 'gold'] as const;

export type BadgeKind = (typeof BADGE_KINDS)[number];
type BadgeTier = (typeof BADGE_TIERS)[number];

/** `value` and `target` are in steps, in the user's distance unit, or in days. */
export interface Badge {
  kind: BadgeKind;
  tier: BadgeTier;
  value: number;
  target: number;
  /** From 0 to 1. */
  progress: number;
  isEarned: boolean;
}

/** Distances are in kilometres, so that switching units never changes a badge. */
const TARGETS: Record<BadgeKind, Record<BadgeTier, number>> = {
  steps: {bronze: 50_000, silver: 500_000, gold: 2_000_000},
  distance: {bronze: 50, silver: 250, gold: 1000},
  streak: {bronze: 7, silver: 30, gold: 100},
};

/** Nine badges, ordered by kind and then by tier. */
export function calculateBadges(
  summary: LifetimeSummary,
  units: Units,
): Badge[] {
  const values: Record<BadgeKind, number> = {
    steps: summary.totalSteps,
    distance: summary.totalDistanceM / 1000,
    streak: summary.longestStreak?.dayCount ?? 0,
  };
  return BADGE_KINDS.flatMap(kind => {
    const convert = (value: number): number =>
      kind === 'distance' ? convertFromKm(value, units) : value;
    return BADGE_TIERS.map(tier => ({
      kind,
      tier,
      value: convert(values[kind]),
      target: convert(TARGETS[kind][tier]),
      progress: Math.min(1, values[kind] / TARGETS[kind][tier]),
      isEarned: values[kind] >= TARGETS[kind][tier],
    }));
  });
}
