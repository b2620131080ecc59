import {format} from 'date-fns/format';
import {useEffect, useState} from 'react';
import {PHONE_SIZES} from '../phoneSizes';
import SystemDialog from './SystemDialog';

const CLOCK_INTERVAL_MS = 10000;

function StatusBar({state}) {
  const [hostTime, setHostTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setHostTime(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="status-bar">
      <span>{format(hostTime + state.clockOffsetMs, 'H:mm')}</span>
      <svg width="52" height="13" fill="white">
        <path
          d="M0 9h3v4H0zM5 6h3v7H5zM10 3h3v10h-3zM15 0h3v13h-3z"
          opacity={state.isOnline ? 1 : 0.3}
        />
        <rect
          x="26.5"
          y="0.5"
          width="23"
          height="12"
          rx="3.5"
          fill="none"
          stroke="white"
          opacity="0.5"
        />
        <rect
          x="28.5"
          y="2.5"
          width="15"
          height="8"
          rx="2"
          fill={state.isCharging ? '#59e480' : 'white'}
        />
      </svg>
    </div>
  );
}

function Notification({device: {state, controls}}) {
  const notification = state.deliveredNotifications.at(-1);
  async function openNotification() {
    await controls.update({
      deliveredNotifications: [],
      lifecycleState: 'active',
    });
    await controls.openLink(notification.url);
  }
  return (
    notification && (
      <button className="notification" onClick={openNotification}>
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
    )
  );
}

/** The app in a frame of the phone's size, under everything that the system draws. */
export default function PhoneScreen({device, display}) {
  const {state, controls, dialog} = device;
  const {width, height, topInset} = PHONE_SIZES[display.size];
  return (
    <div
      className={`screen ${state.os}`}
      style={{width, height, '--top-inset': `${topInset}px`}}>
      <iframe
        name="app"
        title="Rollsift"
        src={`/app.html?${new URLSearchParams(display)}`}
      />
      {dialog && <SystemDialog device={device} />}
      {!dialog && state.lifecycleState === 'background' && (
        <div className="home-screen">
          <button onClick={() => controls.update({lifecycleState: 'active'})}>
            Open Rollsift
          </button>
        </div>
      )}
      <Notification device={device} />
      <StatusBar state={state} />
      <div className="home-indicator" />
    </div>
  );
}
