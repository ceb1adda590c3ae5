import { format } from 'date-fns/format';
import { useSyncExternalStore, type ReactElement } from 'react';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import { SelectControl } from './SelectControl';

const POSITION_FIELDS = [
  ['lat', 'Latitude'],
  ['lon', 'Longitude'],
  ['accuracyMeters', 'Accuracy (m)'],
] as const;
const PERMISSIONS = [
  ['location', 'Location'],
  ['camera', 'Camera'],
  ['microphone', 'Microphone'],
  ['notifications', 'Notifications'],
] as const;

export function DeviceControls({ device }: { device: FakeDevice }): ReactElement {
  const { updateState } = device;
  const state = useSyncExternalStore(device.subscribe, device.getState);
  return (
    <>
      <fieldset>
        <legend>Device</legend>
        <label>
          Date and time
          <input
            type="datetime-local"
            value={format(device.services.clock.now(), "yyyy-MM-dd'T'HH:mm")}
            onChange={event => updateState({ now: event.target.value })}
          />
        </label>
        {state.clockOffsetMs !== 0 && (
          <button onClick={() => updateState({ clockOffsetMs: 0 })}>Use the real time</button>
        )}
        <SelectControl
          label="Language"
          options={{ English: 'en', Slovenščina: 'sl' }}
          value={state.languageCode}
          onChange={languageCode => updateState({ languageCode })}
        />
        <SelectControl
          label="Network"
          options={{ Online: true, Offline: false }}
          value={state.isOnline}
          onChange={isOnline => updateState({ isOnline })}
        />
      </fieldset>
      <fieldset>
        <legend>GPS</legend>
        <SelectControl
          label="Signal"
          options={{ Available: null, 'No fix': 'noFix', 'Location off': 'servicesDisabled' }}
          value={state.locationFailure}
          onChange={locationFailure => updateState({ locationFailure })}
        />
        {POSITION_FIELDS.map(([field, label]) => (
          <label key={field}>
            {label}
            <input
              type="number"
              step="any"
              defaultValue={state.position[field]}
              onChange={({ target: { valueAsNumber } }) =>
                Number.isFinite(valueAsNumber) &&
                updateState({ position: { ...state.position, [field]: valueAsNumber } })
              }
            />
          </label>
        ))}
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        {PERMISSIONS.map(([name, label]) => (
          <SelectControl
            key={name}
            label={label}
            options={{ 'Not asked yet': 'requestable', Allowed: 'granted', Denied: 'blocked' }}
            value={state.permissions[name]}
            onChange={status => updateState({ permissions: { [name]: status } })}
          />
        ))}
      </fieldset>
    </>
  );
}
