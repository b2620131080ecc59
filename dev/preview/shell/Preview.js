import {useState} from 'react';
import {DEFAULT_PHONE_SIZE} from '../phoneSizes';
import ControlPanel from './ControlPanel';
import PhoneScreen from './PhoneScreen';
import WidgetPreview from './WidgetPreview';

const query = new URLSearchParams(location.search);
const INITIAL_DISPLAY = {
  size: query.get('size') ?? DEFAULT_PHONE_SIZE,
  textScale: Number(query.get('textScale') ?? 1),
};

/** The page around the app. With `?frameless` it is only the phone's screen. */
export default function Preview({device}) {
  const [display, setDisplay] = useState(INITIAL_DISPLAY);
  const [launchCount, setLaunchCount] = useState(0);
  // The app reads the system and the device language once, at launch.
  const launchKey = [
    launchCount,
    device.state.os,
    device.state.languageTags,
  ].join();
  const screen = (
    <PhoneScreen key={launchKey} device={device} display={display} />
  );

  if (query.has('frameless')) {
    return screen;
  }
  return (
    <main className="preview">
      <div className="phone">{screen}</div>
      <ControlPanel
        device={device}
        display={display}
        onDisplayChange={changes => setDisplay({...display, ...changes})}
        onRestart={() => setLaunchCount(launchCount + 1)}
      />
      <WidgetPreview device={device} />
    </main>
  );
}
