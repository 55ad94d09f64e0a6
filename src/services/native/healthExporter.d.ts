import type {HealthExporter} from '../HealthExporter';

/** Metro resolves the `.android.ts` or the `.ios.ts` implementation. */
export declare const healthExporter: HealthExporter;
