import {createRoot} from 'react-dom/client';
import {callServer} from '../callServer';
import './panel.css';
import './phone.css';
import Preview from './Preview';

const root = createRoot(document.getElementById('root'));
let device = null;

function updateDevice(changes) {
  device = {...device, ...changes};
  root.render(<Preview device={device} />);
}

callServer('panel', {
  stateChanged: changes => updateDevice({state: {...device.state, ...changes}}),
  dialogChanged: dialog => updateDevice({dialog}),
  bundleBuilt: () => location.reload(),
}).then(updateDevice);
