import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { deviceStore, MAASTRICHT } from './device';

const POSITION_PRESETS = {
  Maastricht: MAASTRICHT,
  '5 km north': { ...MAASTRICHT, lat: MAASTRICHT.lat + 0.045 },
  Utrecht: { ...MAASTRICHT, lat: 52.0907, lon: 5.1214 },
  Brussels: { ...MAASTRICHT, lat: 50.8466, lon: 4.3528 },
  Paris: { ...MAASTRICHT, lat: 48.8566, lon: 2.3522 },
};

const POSITION_FIELDS = [
  { key: 'lat', label: 'Latitude', step: 0.001 },
  { key: 'lon', label: 'Longitude', step: 0.001 },
  { key: 'accuracyM', label: 'Accuracy (m)', step: 50 },
] as const;

function PositionControls(): ReactNode {
  const position = useStore(deviceStore, (state) => state.position ?? MAASTRICHT);
  return (
    <fieldset>
      <legend>Position</legend>
      <div className="desk-presets">
        {Object.entries(POSITION_PRESETS).map(([name, preset]) => (
          <button key={name} onClick={() => deviceStore.setState({ position: preset })}>
            {name}
          </button>
        ))}
      </div>
      {POSITION_FIELDS.map(({ key, label, step }) => (
        <label key={key}>
          {label}
          <input
            type="number"
            step={step}
            value={position[key] ?? 0}
            onChange={({ target }) =>
              deviceStore.setState({ position: { ...position, [key]: Number(target.value) } })
            }
          />
        </label>
      ))}
    </fieldset>
  );
}

function Switch(props: { label: string; isOn: boolean; onChange: (isOn: boolean) => void }) {
  return (
    <label>
      {props.label}
      <input
        type="checkbox"
        checked={props.isOn}
        onChange={({ target }) => props.onChange(target.checked)}
      />
    </label>
  );
}

/** The page for a wide window: the app in a phone-sized frame, beside the stand-ins' controls. */
export function Desk(): ReactNode {
  const { permission, isCameraAllowed, isOnline, events } = useStore(deviceStore);
  const lastEvent = events.at(-1);

  return (
    <main className="desk">
      <iframe title="Kwispel" src={location.pathname + location.hash} className="desk-phone" />
      <aside className="desk-controls">
        <h1>Kwispel preview</h1>
        <p>This is the phone app with a simulated phone behind it.</p>
        <fieldset>
          <legend>Phone</legend>
          <Switch
            label="Location allowed"
            isOn={permission === 'granted'}
            onChange={(isOn) => deviceStore.setState({ permission: isOn ? 'granted' : 'denied' })}
          />
          <Switch
            label="Camera allowed"
            isOn={isCameraAllowed}
            onChange={(isOn) => deviceStore.setState({ isCameraAllowed: isOn })}
          />
          <Switch
            label="Offline"
            isOn={!isOnline}
            onChange={(isOn) => deviceStore.setState({ isOnline: !isOn })}
          />
        </fieldset>
        <PositionControls />
        <fieldset>
          <legend>Last handed to another app</legend>
          <pre>{lastEvent ? JSON.stringify(lastEvent, null, 1) : 'Try Navigate or Share.'}</pre>
        </fieldset>
      </aside>
    </main>
  );
}
