import Papa from 'papaparse';
import {MODE_APPEARANCE} from '../../components/modeAppearance';
import {formatTimeOfDay} from '../../domain/localDate';
import type {Units} from '../../domain/profile';
import {convertFromKm, SPEED_UNIT_LABELS} from '../../domain/units';
import {isOverlapping, type Workout} from '../../domain/workout';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * The start of a formula, also in full-width form and after a separator of
 * another locale. Papa's `escapeFormulae` checks only the start of a cell.
 */
const FORMULA_START = /(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

type Column = [
  header: string,
  getValue: (workout: Workout) => string | number | undefined,
];

function listColumns(units: Units): Column[] {
  const convert = (valueKm: number, digitCount: number): number =>
    Number(convertFromKm(valueKm, units).toFixed(digitCount));
  return [
    ['Date', ({localDate}) => localDate],
    ['Start', ({startedAt}) => formatTimeOfDay(startedAt)],
    ['End', ({endedAt}) => formatTimeOfDay(endedAt)],
    ['Workout', ({mode}) => MODE_APPEARANCE[mode].label],
    ['Device', ({deviceName}) => deviceName.replace(FORMULA_START, "$1'")],
    ['Duration (s)', ({durationSec}) => durationSec],
    ['Steps', ({steps}) => steps],
    [`Distance (${units})`, ({distanceM}) => convert(distanceM / 1000, 5)],
    ['Calories (kcal)', ({calories}) => calories],
    [
      `Average speed (${SPEED_UNIT_LABELS[units]})`,
      ({avgSpeedKmh}) => avgSpeedKmh && convert(avgSpeedKmh, 2),
    ],
    ['Intensity (1-10)', ({intensity}) => intensity],
    [
      'In daily totals',
      workout =>
        workout.mode === 'pet' || isOverlapping(workout) ? 'No' : 'Yes',
    ],
  ];
}

/** A header row, then one row a workout. */
export function createCsv(workouts: Workout[], units: Units): string {
  const columns = listColumns(units);
  const rows = workouts.map(workout =>
    columns.map(([, getValue]) => getValue(workout)),
  );
  const fields = columns.map(([header]) => header);
  return BYTE_ORDER_MARK + Papa.unparse({fields, data: rows});
}
