import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBrowserPlatform } from './adapters/createBrowserPlatform';
import { createPreviewControls } from './previewControls';
import { Workbench } from './workbench/Workbench';

const MIN_WORKBENCH_WIDTH = 860;

async function main(): Promise<void> {
  const root = createRoot(document.getElementById('root')!);
  // The workbench loads this page again in a phone-sized frame, where only the app is rendered.
  if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
    root.render(<Workbench />);
    return;
  }
  // Each tab holds its own copy of the database, so two running tabs would overwrite each other.
  navigator.locks
    .request('preview', { steal: true }, () => new Promise(() => {}))
    .catch(() => root.render(<p>The preview is open in another tab. Reload to continue here.</p>));
  const [platform, iconFont] = await Promise.all([
    createBrowserPlatform(),
    new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`).load(),
  ]);
  document.fonts.add(iconFont);
  window.previewControls = createPreviewControls(platform);
  window.parent.dispatchEvent(new CustomEvent('previewready', { detail: window.previewControls }));
  root.render(<App platform={platform} />);
}

void main();
