import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DiscoveredDevice} from '../devices/DeviceConnector';
import type {Device} from '../domain/device';
import type {BluetoothState} from '../services/BleTransport';

export interface SavedDeviceList {
  saved: Device[];
  /** The last used device: the one that the app connects to. */
  activeDeviceId: string | null;
}

/** `connecting` covers every automatic attempt, also for a device that is off. */
export type ConnectionState = 'disconnected' | 'connecting' | 'connected';

export type ScanPhase =
  | 'idle'
  | 'permissionDenied'
  | 'permissionBlocked'
  | 'bluetoothOff'
  | 'locationOff'
  | 'unsupported'
  | 'scanning'
  /** With an empty `foundDevices`, nothing was found. */
  | 'finished'
  | 'failed';

export interface Pairing {
  device: DiscoveredDevice;
  phase: 'connecting' | 'failed' | 'unsupported';
}

interface DevicesState extends SavedDeviceList {
  connection: ConnectionState;
  bluetooth: BluetoothState;
  scanPhase: ScanPhase;
  /** In order of discovery, so that rows do not move under a finger. */
  foundDevices: DiscoveredDevice[];
  pairing: Pairing | null;
}

const initialState: DevicesState = {
  saved: [],
  activeDeviceId: null,
  connection: 'disconnected',
  bluetooth: 'unknown',
  scanPhase: 'idle',
  foundDevices: [],
  pairing: null,
};

export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    setSavedDevices(state, {payload}: PayloadAction<SavedDeviceList>) {
      state.saved = payload.saved;
      state.activeDeviceId = payload.activeDeviceId;
    },
    setConnectionState(state, {payload}: PayloadAction<ConnectionState>) {
      state.connection = payload;
    },
    setBluetoothState(state, {payload}: PayloadAction<BluetoothState>) {
      state.bluetooth = payload;
    },
    resetScan(state) {
      state.scanPhase = 'idle';
      state.foundDevices = [];
      state.pairing = null;
    },
    setScanPhase(state, {payload}: PayloadAction<ScanPhase>) {
      state.scanPhase = payload;
    },
    addFoundDevice({foundDevices}, {payload}: PayloadAction<DiscoveredDevice>) {
      const found = foundDevices.find(({bleId}) => bleId === payload.bleId);
      if (found) {
        Object.assign(found, payload);
      } else {
        foundDevices.push(payload);
      }
    },
    setPairing(state, {payload}: PayloadAction<Pairing | null>) {
      state.pairing = payload;
    },
  },
  selectors: {
    selectSavedDevices: state => state.saved,
    selectActiveDevice: state =>
      state.saved.find(device => device.id === state.activeDeviceId),
    selectConnectionState: state => state.connection,
    selectBluetoothState: state => state.bluetooth,
    selectScanPhase: state => state.scanPhase,
    selectFoundDevices: state => state.foundDevices,
    selectPairing: state => state.pairing,
  },
});

export const {
  setSavedDevices,
  setConnectionState,
  setBluetoothState,
  resetScan,
  setScanPhase,
  addFoundDevice,
  setPairing,
} = devicesSlice.actions;

export const {
  selectSavedDevices,
  selectActiveDevice,
  selectConnectionState,
  selectBluetoothState,
  selectScanPhase,
  selectFoundDevices,
  selectPairing,
} = devicesSlice.selectors;
