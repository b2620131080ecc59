/** A segmented control. `options` maps each label to its value. */
export function Choice({label, options, value, onChange}) {
  return (
    <div className="field" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}>
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}

/** Sets the device state field `name`. With `needsSettings`, the app is in the background for the change. */
export function StateChoice({
  device: {state, controls, dialog},
  name,
  needsSettings,
  ...props
}) {
  const update =
    needsSettings && !dialog ? controls.updateInBackground : controls.update;
  return (
    <Choice
      value={state[name]}
      onChange={value => update({[name]: value})}
      {...props}
    />
  );
}

export function LibraryAccessChoice({device}) {
  const options = {
    Ask: 'undetermined',
    All: 'granted',
    Limited: 'partial',
    None: 'denied',
  };
  return (
    <StateChoice
      device={device}
      name="libraryAccess"
      label="Photos"
      options={options}
      needsSettings
    />
  );
}

export function NotificationAccessChoice({device}) {
  const options = {Ask: 'undetermined', Allowed: 'granted', Blocked: 'denied'};
  return (
    <StateChoice
      device={device}
      name="notificationAccess"
      label="Notifications"
      options={options}
      needsSettings
    />
  );
}
