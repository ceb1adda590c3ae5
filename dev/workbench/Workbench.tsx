import { useEffect, useState, type ReactElement } from 'react';
import type { PreviewControls } from '../previewControls';
import { DeviceControls } from './DeviceControls';
import { SelectControl } from './SelectControl';

const SCREEN_SIZES = {
  '360 × 640': { width: 360, height: 640 },
  '390 × 844': { width: 390, height: 844 },
  '430 × 932': { width: 430, height: 932 },
};

/** The app in a phone-sized frame, beside the panel that sets the simulated device. */
export function Workbench(): ReactElement {
  const [controls, setControls] = useState<PreviewControls>();
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES['390 × 844']);
  const [textScale, setTextScale] = useState(1);

  useEffect(() => window.addEventListener('previewready', event => setControls(event.detail)), []);
  useEffect(() => controls?.setTextScale(textScale), [controls, textScale]);

  return (
    <main className="workbench">
      <iframe title="Zalaz" src={location.href} allow="camera; microphone" {...screenSize} />
      <aside>
        <h1>Zalaz preview</h1>
        <fieldset>
          <legend>Screen</legend>
          <SelectControl
            label="Size"
            options={SCREEN_SIZES}
            value={screenSize}
            onChange={setScreenSize}
          />
          <SelectControl
            label="Text"
            options={{ '100 %': 1, '130 %': 1.3 }}
            value={textScale}
            onChange={setTextScale}
          />
        </fieldset>
        {controls && (
          <>
            <DeviceControls device={controls.platform.device} />
            <fieldset>
              <legend>Data</legend>
              <button onClick={() => controls.insertSampleLists(60).then(controls.reloadApp)}>
                Load sample lists
              </button>
              <button onClick={() => controls.insertSampleLists(10_000).then(controls.reloadApp)}>
                Load 10,000 sample entries
              </button>
              <button onClick={controls.addSampleMembers}>Add sample group members</button>
              <button onClick={() => controls.clearStorage().then(() => location.reload())}>
                Reset to a fresh install
              </button>
            </fieldset>
          </>
        )}
      </aside>
    </main>
  );
}
