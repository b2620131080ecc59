import {millisecondsInDay} from 'date-fns/constants';
import {LANGUAGES} from '../../../src/languages';
import {PHONE_SIZES} from '../phoneSizes';
import {
  Choice,
  LibraryAccessChoice,
  NotificationAccessChoice,
  StateChoice,
} from './choices';

const SIZE_OPTIONS = Object.fromEntries(
  Object.keys(PHONE_SIZES).map(size => [size.replace('x', ' × '), size]),
);
const STORE_OPTIONS = {
  Normal: 'normal',
  Timeout: 'timeout',
  Refuse: 'refuse',
  Pending: 'pending',
};
const CLOCK_OPTIONS = {'+1 day': 1, '+1 week': 7, '+30 days': 30, Reset: 0};

function StoreSection({device}) {
  const {state, controls} = device;
  return (
    <section>
      <h2>Store</h2>
      <Choice
        label="Entitlement"
        options={{
          Free: null,
          Monthly: 'monthly',
          Yearly: 'yearly',
          Lifetime: 'lifetime',
        }}
        value={state.purchase?.product ?? null}
        onChange={product => controls.setPurchase(product)}
      />
      <StateChoice
        device={device}
        name="storeBehavior"
        label="Responses"
        options={STORE_OPTIONS}
      />
      {state.pendingProductId && (
        <Choice
          label="Pending purchase"
          options={{Approve: true}}
          onChange={() => controls.approvePendingPurchase()}
        />
      )}
    </section>
  );
}

function DeviceSection({device}) {
  const {state, controls} = device;
  const offsetDayCount = Math.round(state.clockOffsetMs / millisecondsInDay);
  const advanceClock = dayCount =>
    controls.updateInBackground({
      clockOffsetMs:
        dayCount && state.clockOffsetMs + dayCount * millisecondsInDay,
    });
  return (
    <section>
      <h2>Phone</h2>
      <StateChoice
        device={device}
        name="os"
        label="System"
        options={{Android: 'android', iOS: 'ios'}}
      />
      <StateChoice
        device={device}
        name="isOnline"
        label="Network"
        options={{Online: true, Offline: false}}
      />
      <StateChoice
        device={device}
        name="isCharging"
        label="Power"
        options={{Charging: true, Battery: false}}
      />
      <StateChoice
        device={device}
        name="hasScreenLock"
        label="Screen lock"
        options={{Set: true, None: false}}
        needsSettings
      />
      <Choice
        label="Storage"
        options={{Available: true, Full: false}}
        value={state.freeBytes > 0}
        onChange={isAvailable =>
          controls.update({freeBytes: isAvailable ? 32e9 : 0})
        }
      />
      <Choice
        label={offsetDayCount ? `Clock +${offsetDayCount} d` : 'Clock'}
        options={CLOCK_OPTIONS}
        onChange={advanceClock}
      />
    </section>
  );
}

export default function ControlPanel({
  device,
  display,
  onDisplayChange,
  onRestart,
}) {
  const {state, controls} = device;
  return (
    <aside className="panel" aria-label="Simulated phone">
      <h1>Rollsift preview</h1>
      <section>
        <h2>App</h2>
        <LibraryAccessChoice device={device} />
        <NotificationAccessChoice device={device} />
        <StateChoice
          device={device}
          name="lifecycleState"
          label="State"
          options={{Foreground: 'active', Background: 'background'}}
        />
        <Choice
          label="Process"
          options={{'Kill and reopen': true}}
          onChange={onRestart}
        />
      </section>
      <DeviceSection device={device} />
      <StoreSection device={device} />
      <section>
        <h2>Display</h2>
        <Choice
          label="Size"
          options={SIZE_OPTIONS}
          value={display.size}
          onChange={size => onDisplayChange({size})}
        />
        <Choice
          label="Text"
          options={{'100%': 1, '130%': 1.3}}
          value={display.textScale}
          onChange={textScale => onDisplayChange({textScale})}
        />
        <label className="field">
          <span>Language</span>
          <select
            value={state.languageTags[0].split('-')[0]}
            onChange={event =>
              controls.update({languageTags: [event.target.value]})
            }>
            {LANGUAGES.map(({code, name}) => (
              <option key={code} value={code}>
                {name}
              </option>
            ))}
          </select>
        </label>
      </section>
    </aside>
  );
}
