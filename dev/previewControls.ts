import { migrateDatabase } from '../src/services/storage/migrateDatabase';
import { clearBrowserStorage } from './adapters/browserStorage';
import type { BrowserPlatform } from './adapters/createBrowserPlatform';
import { showSystemMessage } from './adapters/showSystemMessage';
import { addSampleMembers } from './samples/addSampleMembers';

/** What the workbench panel and the end-to-end tests can do to the app's frame. */
export interface PreviewControls {
  platform: BrowserPlatform;
  setTextScale(scale: number): void;
  /** The app shows the result after a reload. */
  insertSampleLists(generatedEntryCount: number): Promise<void>;
  /** The app shows the result after a reload. */
  clearStorage(): Promise<void>;
  /** Adds other members' points to the joined group. A failure is displayed over the app. */
  addSampleMembers(): Promise<void>;
  reloadApp(): void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
  interface WindowEventMap {
    previewready: CustomEvent<PreviewControls>;
  }
}

export function createPreviewControls(platform: BrowserPlatform): PreviewControls {
  function setTextScale(scale: number): void {
    localStorage.setItem('preview.textScale', String(scale));
    document.documentElement.style.setProperty('--text-scale', String(scale));
  }

  setTextScale(Number(localStorage.getItem('preview.textScale') ?? 1));
  return {
    platform,
    setTextScale,
    async insertSampleLists(generatedEntryCount) {
      const { insertSampleLists } = await import('./samples/insertSampleLists');
      await migrateDatabase(platform.database);
      await insertSampleLists(platform.database, platform.clock.now(), generatedEntryCount);
    },
    addSampleMembers: () =>
      addSampleMembers(platform).catch((error: Error) => showSystemMessage(error.message)),
    clearStorage: clearBrowserStorage,
    reloadApp: () => location.reload(),
  };
}
