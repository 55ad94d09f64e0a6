import './ignoreBrowserNotices';
import './configureCharts';
import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {createDeviceConnector} from '../../src/devices/createDeviceConnector';
import {createRuntime} from '../../src/runtime';
import {webSocketConnector} from '../../src/services/SocketConnector';
import {SimulatedBleTransport} from '../simulator/SimulatedBleTransport';
import {createStandIns} from '../standIns/createStandIns';
import {browserFiles, browserImagePicker} from './browserFiles';
import {createHttpAdapter} from './browserNetwork';
import {browserStorage, browserTokenStore} from './browserStorage';
import {PreviewClock} from './PreviewClock';

const DEFAULT_SERVER_URL = 'http://127.0.0.1:8080';

const clock = new PreviewClock();
const bluetooth = new SimulatedBleTransport(clock);
const standIns = createStandIns();
const runtime = createRuntime({
  ...standIns,
  clock,
  connector: createDeviceConnector(bluetooth, clock, standIns.lifecycle),
  storage: browserStorage,
  tokenStore: browserTokenStore,
  imagePicker: browserImagePicker,
  files: browserFiles,
  sockets: webSocketConnector,
  httpAdapter: createHttpAdapter(standIns.network),
  serverUrl:
    new URLSearchParams(location.search).get('server') ?? DEFAULT_SERVER_URL,
});

window.preview = {runtime, clock, bluetooth, standIns};
createRoot(document.getElementById('root')!).render(<App runtime={runtime} />);
