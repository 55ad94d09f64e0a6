import {createStandIns} from '../../dev/standIns/createStandIns';
import {FakeServer} from '../fakeServer/FakeServer';
import {createTestClock} from './createTestClock';
import {FakeDeviceConnector} from './FakeDeviceConnector';

/** A phone's fakes. They outlive an app, so a test can prepare or relaunch it. */
export function createFakeServices(
  clock = createTestClock(),
  server = new FakeServer(clock),
) {
  return {
    ...createStandIns(),
    clock,
    server,
    connector: new FakeDeviceConnector(clock),
    httpAdapter: server.adapter,
    serverUrl: 'https://treadle.test',
  };
}
