import {Buffer} from 'buffer';
import {frameLogSchema, replayFrames} from '../../dev/replayFrames';
import {SERIAL_NUMBER} from '../../dev/simulator/SimulatedConnection';
import {createCharacteristic} from '../../dev/simulator/wires/Wire';
import {UnsupportedDeviceError} from '../../src/devices/DeviceConnector';
import {MAX_FRAME_COUNT} from '../../src/devices/FrameLog';
import {expandUuid} from '../../src/devices/gatt';
import {PROTOCOLS} from '../../src/devices/protocols';
import {
  createConnectedFixture,
  createFixture,
  createRunningFixture,
  PAD_IDS,
  PROTOCOL_PAD_IDS,
} from './createFixture';

async function scanDevices({connector, clock}) {
  const devices = [];
  const stopScan = connector.scan(device => devices.push(device), jest.fn());
  await clock.advance(200);
  stopScan();
  return devices;
}

function createService(service, notify, write) {
  const serviceUuid = expandUuid(service);
  return [
    createCharacteristic(serviceUuid, expandUuid(notify), 'notify'),
    createCharacteristic(serviceUuid, expandUuid(write), 'write'),
  ];
}

const SERVICES = {
  treadmill: createService('1826', '2acd', '2ad9'),
  bike: createService('1826', '2ad2', '2ad9'),
  fe00: createService('fe00', 'fe01', 'fe02'),
  fff0: createService('fff0', 'fff1', 'fff2'),
  reversedFff0: createService('fff0', 'fff2', 'fff1'),
};

describe('scan', () => {
  test.each([...PAD_IDS, 'vibrationPlate'])('lists %s', async id => {
    const fixture = createFixture(id);
    const {advertisedName, type} = fixture.device.model;
    expect(await scanDevices(fixture)).toEqual([
      {bleId: id, advertisedName, type, rssi: expect.any(Number)},
    ]);
  });

  test('omits a FitShow bike', async () => {
    expect(await scanDevices(createFixture('fitshowBike'))).toEqual([]);
  });

  test.each([
    ['headphones', {name: 'Earbuds', serviceUuids: [expandUuid('fff0')]}],
    ['an FTMS bike', {serviceData: {[expandUuid('1826')]: [1, 0x20, 0]}}],
  ])('omits %s', async (_name, change) => {
    const fixture = createFixture('ftmsPad');
    const advertisement = fixture.device.getAdvertisement();
    fixture.device.getAdvertisement = () => ({
      ...advertisement,
      serviceData: {},
      ...change,
    });
    expect(await scanDevices(fixture)).toEqual([]);
  });
});

describe('protocol selection', () => {
  test.each([
    ['MRK-T21', 'treadmill fff0', 'fitshow'],
    ['MRK-T12', 'treadmill fff0', 'fitshow'],
    ['MRK-T25', 'treadmill fff0', 'ftms'],
    ['FS-0A1B2C', 'treadmill fff0', 'ftms'],
    ['FS-0A1B2C', 'fff0', 'fitshow'],
    ['FS-0A1B2C', 'bike fff0', undefined],
    ['FS-0A1B2C', 'reversedFff0', undefined],
    ['SPERAX_RM-01', 'treadmill fff0', 'ftms'],
    ['SPERAX_RM01', 'fff0', 'sperax'],
    ['KS-HD-Z1D', 'treadmill fe00', 'ftms'],
    ['Any name', 'fe00', 'kingsmith'],
    ['URTM041', 'fff0', undefined],
  ])('%s with %s is %s', (name, services, expected) => {
    const characteristics = services.split(' ').flatMap(key => SERVICES[key]);
    const actual = PROTOCOLS.find(protocol =>
      protocol.matchServices(name, characteristics),
    );
    expect(actual?.name).toBe(expected);
  });

  test('an unsupported device is refused and disconnected with no write', async () => {
    const {device, connect} = createFixture('unsupportedDevice');
    await expect(connect()).rejects.toThrow(UnsupportedDeviceError);
    expect([device.writeCount, device.isConnected]).toEqual([0, false]);
  });

  test('a bike that a scan has seen is refused with no write', async () => {
    const fixture = createFixture('fitshowBike');
    await scanDevices(fixture);
    await expect(fixture.connect()).rejects.toThrow(UnsupportedDeviceError);
    expect(fixture.device.writeCount).toBe(0);
  });

  test('a saved FTMS device is not downgraded when its service is missing', async () => {
    const {device, connect} = createFixture('fitshowPad');
    await expect(connect({protocol: 'ftms'})).rejects.toThrow(
      'the services do not match saved protocol ftms',
    );
    expect(device.writeCount).toBe(0);
  });
});

describe('connect', () => {
  async function beginConnection(fixture) {
    const controller = new AbortController();
    const {id, advertisedName} = fixture.device.model;
    const result = fixture.connector
      .connect({bleId: id, advertisedName}, controller.signal)
      .catch(error => error);
    await fixture.clock.advance(150);
    return {controller, result};
  }

  test('an abort ends an attempt that never completes', async () => {
    const fixture = createFixture('ftmsPad');
    fixture.transport.stallNextConnections(1);
    const {controller, result} = await beginConnection(fixture);
    controller.abort();
    expect(await result).toBeInstanceOf(Error);
  });

  test.each(PROTOCOL_PAD_IDS)('an abort disconnects from %s', async id => {
    const fixture = createFixture(id);
    const {controller, result} = await beginConnection(fixture);
    controller.abort();
    expect((await result).message).toBe('connection aborted');
    expect(fixture.device.isConnected).toBe(false);
  });

  test.each(PROTOCOL_PAD_IDS)('losing %s fails the handshake', async id => {
    const fixture = createFixture(id);
    const {result} = await beginConnection(fixture);
    fixture.device.setPowered(false);
    expect((await result).message).toBe('connection lost during the handshake');
  });

  test.each(['speraxRm01', 'walkingPadA1', 'fitshowPad'])(
    '%s gets no link without a valid frame',
    async id => {
      const {device, connect} = createFixture(id);
      device.loseNextWrites(100);
      await expect(connect()).rejects.toThrow('has no reply');
    },
  );

  test.each(['speraxRm01', 'walkingPadA1', 'fitshowPad', 'kingsmithZ1'])(
    'a lost query to %s is repeated',
    async id => {
      const {device, connect} = createFixture(id);
      device.loseNextWrites(2);
      expect((await connect()).description.capabilities).toContain('speed');
    },
  );
});

describe('the frame log', () => {
  test.each([...PROTOCOL_PAD_IDS, 'fitshowMphPad'])(
    'of %s replays to the last status',
    async id => {
      const {connector, link, getStatus} = await createRunningFixture(id);
      const {statuses} = replayFrames(
        PROTOCOLS.find(({name}) => name === link.description.protocol),
        frameLogSchema.parse(JSON.parse(connector.exportFrameLog(id))),
      );
      const {speedKmh, elapsedSec} = getStatus();
      expect(statuses.at(-1)).toMatchObject({speedKmh, elapsedSec});
    },
  );

  test.each([
    ['fitshowPad', '3A7C19'],
    ['kingsmithZ1', 'Z1D'],
  ])('of %s holds no identifier', async (id, nameSuffix) => {
    const {connector} = await createRunningFixture(id);
    const actual = connector.exportFrameLog(id);
    for (const identifier of [id, nameSuffix, SERIAL_NUMBER]) {
      expect(actual).not.toContain(identifier);
      expect(actual).not.toContain(Buffer.from(identifier).toString('hex'));
    }
  });

  test('is bounded, and keeps the handshake', async () => {
    const {clock, connector} = await createConnectedFixture('ftmsPad');
    await clock.advance(2 * MAX_FRAME_COUNT * 1000);
    const actual = JSON.parse(connector.exportFrameLog('ftmsPad'));
    expect(actual).toHaveLength(MAX_FRAME_COUNT);
    expect(actual[0]).toMatchObject({
      operation: 'read',
      characteristic: '2acc',
    });
  });

  test('of a device that never connected is empty', () => {
    expect(createFixture('ftmsPad').connector.exportFrameLog('other')).toBe(
      '[]',
    );
  });
});
