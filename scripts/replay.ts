import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {frameLogSchema, replayFrames} from '../dev/replayFrames';
import {PROTOCOLS} from '../src/devices/protocols';

const MISMATCH_EXIT_CODE = 1;
const INPUT_ERROR_EXIT_CODE = 2;

function runReplay([protocolName, path]: string[]): void {
  const protocol = PROTOCOLS.find(({name}) => name === protocolName);
  if (!protocol || !path) {
    const names = PROTOCOLS.map(({name}) => name).join(', ');
    throw new Error(
      `usage: npm run replay -- PROTOCOL FILE\nPROTOCOL is one of ${names}`,
    );
  }
  const log = frameLogSchema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (!log.success) {
    throw new Error(
      `${path} is not a frame log:\n${z.prettifyError(log.error)}`,
    );
  }
  const {statuses, mismatches} = replayFrames(protocol, log.data);
  statuses.forEach(status => console.log(JSON.stringify(status)));
  mismatches.forEach(mismatch => console.error(mismatch));
  process.exitCode = mismatches.length > 0 ? MISMATCH_EXIT_CODE : 0;
}

try {
  runReplay(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = INPUT_ERROR_EXIT_CODE;
}
