import {setImmediate as flushPromises} from 'node:timers/promises';
import {createPlxTransport} from './createPlxTransport';
import {BLE_ID, CONTROL_UUID, DATA_UUID, SERVICE_UUID} from './FakeBleModule';

async function connect() {
  const {native, transport} = await createPlxTransport();
  const connection = await transport.connect(
    BLE_ID,
    new AbortController().signal,
  );
  const [data, control] = connection.characteristics;
  return {native, connection, data, control};
}

describe('connecting', () => {
  test('lists a characteristic with indications as notifiable', async () => {
    const {control} = await connect();

    expect(control).toMatchObject({
      serviceUuid: SERVICE_UUID,
      uuid: CONTROL_UUID,
      isNotifiable: true,
    });
  });

  test('requests a large MTU and survives its refusal', async () => {
    const {native, transport} = await createPlxTransport();
    native.requestMTUForDevice.mockRejectedValue(
      new Error('{"errorCode":206}'),
    );

    const connection = await transport.connect(
      BLE_ID,
      new AbortController().signal,
    );

    expect(native.requestMTUForDevice).toHaveBeenCalledWith(
      BLE_ID,
      517,
      expect.anything(),
    );
    expect(connection.characteristics).toHaveLength(2);
  });

  test('adopts a peripheral that state restoration left connected', async () => {
    const {native, transport} = await createPlxTransport();
    native.isConnected = true;

    const connection = await transport.connect(
      BLE_ID,
      new AbortController().signal,
    );

    expect(native.connectToDevice).not.toHaveBeenCalled();
    expect(connection.characteristics).toHaveLength(2);
  });

  test('an abort cancels the pending attempt exactly once', async () => {
    const {native, transport} = await createPlxTransport();
    native.isInRange = false;
    const controller = new AbortController();
    const attempt = transport.connect(BLE_ID, controller.signal);
    await flushPromises();

    controller.abort();

    await expect(attempt).rejects.toThrow('aborted');
    await flushPromises();
    expect(native.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  test('an aborted signal starts no attempt', async () => {
    const {native, transport} = await createPlxTransport();

    await expect(
      transport.connect(BLE_ID, AbortSignal.abort()),
    ).rejects.toThrow('aborted');

    expect(native.connectToDevice).not.toHaveBeenCalled();
  });

  test('an abort after success leaves the connection open', async () => {
    const {native, transport} = await createPlxTransport();
    const controller = new AbortController();
    await transport.connect(BLE_ID, controller.signal);

    controller.abort();

    expect(native.isConnected).toBe(true);
  });

  test('a failed discovery releases the device', async () => {
    const {native, transport} = await createPlxTransport();
    native.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(
      new Error('{"errorCode":300}'),
    );

    await expect(
      transport.connect(BLE_ID, new AbortController().signal),
    ).rejects.toMatchObject({errorCode: 300});

    expect(native.isConnected).toBe(false);
  });
});

describe('a connection', () => {
  test('decodes a read value', async () => {
    const {connection, data} = await connect();

    expect(await connection.read(data)).toEqual(Uint8Array.of(1, 2, 255));
  });

  test('writes with response only where the characteristic supports it', async () => {
    const {native, connection, data, control} = await connect();

    await connection.write(control, Uint8Array.of(8, 1));
    await connection.write(data, Uint8Array.of(7));

    expect(
      native.writeCharacteristicForDevice.mock.calls.map(call =>
        call.slice(2, 5),
      ),
    ).toEqual([
      [CONTROL_UUID, 'CAE=', true],
      [DATA_UUID, 'Bw==', false],
    ]);
  });

  test('delivers notifications until it is closed', async () => {
    const {native, connection, data} = await connect();
    const listener = jest.fn();
    connection.subscribe(data, listener);

    native.notify('AQ==');
    await connection.close();
    native.notify('Ag==');

    expect(listener.mock.calls).toEqual([[Uint8Array.of(1)]]);
  });

  test('reports a loss once, also to a listener that was added after it', async () => {
    const {native, connection} = await connect();
    const listener = jest.fn();

    native.disconnect();
    connection.onDisconnect(listener);
    native.disconnect();
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not report its own close as a loss', async () => {
    const {connection} = await connect();
    const listener = jest.fn();
    connection.onDisconnect(listener);

    await connection.close();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  test('closes without an error after a loss', async () => {
    const {native, connection} = await connect();
    native.disconnect();

    await expect(connection.close()).resolves.toBeUndefined();
  });
});
