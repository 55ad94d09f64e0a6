import type {TargetUnit} from '../../../domain/device';
import {hasNamePrefix} from '../../gatt';

export interface FtmsModel {
  namePrefixes: string[];
  model: string;
  targetUnit?: TargetUnit;
  /** Captures show that a start from idle begins at the minimum speed. */
  startsAtMinimumSpeed?: boolean;
  /** Start halts a running belt, so silence is never taken as a stationary one. */
  isStartToggle?: boolean;
  /** Stop is refused while the belt moves: pause, then stop at zero speed. */
  stopsOnlyWhenPaused?: boolean;
  sendsIsolatedZeroSpeed?: boolean;
  needsKingsmithHandshake?: boolean;
  needsCommandPrefix?: boolean;
  needsMerachUnlock?: boolean;
}

/** The first row whose prefix matches applies. */
const MODELS: FtmsModel[] = [
  {namePrefixes: ['URTM041'], model: 'Urevo E1L', startsAtMinimumSpeed: true},
  {namePrefixes: ['URTM'], model: 'Urevo'},
  {
    namePrefixes: ['SPERAX_RM-01'],
    model: 'Sperax RM-01',
    startsAtMinimumSpeed: true,
  },
  {namePrefixes: ['SPERAX_F1'], model: 'Sperax F1'},
  {
    namePrefixes: ['TM11GY'],
    model: 'Vitalwalk',
    targetUnit: 'mph',
    isStartToggle: true,
  },
  {
    namePrefixes: ['KS-AP-Z'],
    model: 'KingSmith Z3',
    stopsOnlyWhenPaused: true,
    needsKingsmithHandshake: true,
  },
  {namePrefixes: ['KS-AP-'], model: 'KingSmith R3', stopsOnlyWhenPaused: true},
  {
    namePrefixes: ['KS-HD-'],
    model: 'KingSmith Z1',
    needsKingsmithHandshake: true,
  },
  {
    namePrefixes: ['KS-MC21', 'KS-SMC21C'],
    model: 'KingSmith MC-21',
    needsCommandPrefix: true,
  },
  {
    namePrefixes: ['MRK-T'],
    model: 'Merach',
    sendsIsolatedZeroSpeed: true,
    needsMerachUnlock: true,
  },
  {namePrefixes: ['MOBVOI TM', 'MOBVOI WMTP'], model: 'Mobvoi'},
  {namePrefixes: ['FS-'], model: 'FitShow'},
  {namePrefixes: ['ZP-ZEALR1'], model: 'Zeal R1'},
  {namePrefixes: ['YESOUL'], model: 'Yesoul'},
  {namePrefixes: ['CITYSPORTS-LINKER'], model: 'CitySports'},
];

export const STANDARD_MODEL: FtmsModel = {
  namePrefixes: [],
  model: 'Standard walking pad',
};

export function findModel(name: string): FtmsModel | undefined {
  return MODELS.find(({namePrefixes}) => hasNamePrefix(name, namePrefixes));
}
