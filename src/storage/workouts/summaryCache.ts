import type {DailyActivity} from '../../domain/activity';
import {countDays, type LocalDate} from '../../domain/localDate';
import {
  appendToSummary,
  EMPTY_SUMMARY,
  type LifetimeSummary,
} from '../../domain/records';
import {activityTable, readState, writeState, type State} from './tables';
import type {Transaction} from './Transaction';

type SummaryCache = State['summaryCache'];

/** Takes constant time. A change before the latest date makes the cache stale. */
export function updateSummaryCache(
  cache: SummaryCache,
  changed: DailyActivity,
): SummaryCache {
  if (!cache || (cache.latest && changed.date < cache.latest.date)) {
    return null;
  }
  const isSameDate = changed.date === cache.latest?.date;
  return {
    earlier: isSameDate ? cache.earlier : toSummary(cache),
    latest: changed,
  };
}

/** Rebuilds a stale cache from the rollups. */
export async function readSummary(
  transaction: Transaction,
): Promise<LifetimeSummary> {
  const state = await readState(transaction);
  if (state.summaryCache) {
    return toSummary(state.summaryCache);
  }
  const rollups = await readRollups(transaction);
  const summaryCache = {
    earlier: rollups.slice(0, -1).reduce(appendToSummary, EMPTY_SUMMARY),
    latest: rollups[rollups.length - 1],
  };
  writeState(transaction, {...state, summaryCache});
  return toSummary(summaryCache);
}

/** The length that the streak had on `date`, or 0 if its goal is not met. */
export async function readStreakDays(
  transaction: Transaction,
  date: LocalDate,
): Promise<number> {
  let {latestStreak} = await readSummary(transaction);
  if (latestStreak && date < latestStreak.from) {
    latestStreak = (await readRollups(transaction))
      .filter(rollup => rollup.date <= date)
      .reduce(appendToSummary, EMPTY_SUMMARY).latestStreak;
  }
  return latestStreak && date <= latestStreak.to
    ? countDays({from: latestStreak.from, to: date})
    : 0;
}

async function readRollups(transaction: Transaction): Promise<DailyActivity[]> {
  const dates = await transaction.listIds(activityTable);
  return [...(await transaction.getMany(activityTable, dates)).values()];
}

function toSummary({
  earlier,
  latest,
}: NonNullable<SummaryCache>): LifetimeSummary {
  return latest ? appendToSummary(earlier, latest) : earlier;
}
