import type {
  DocumentPicker,
  SharedFile,
  ShareRequest,
  ShareSheet,
} from '../../src/platform/exchange';
import type { FileSystem } from '../../src/platform/storage';
import { showSystemMessage } from './showSystemMessage';

async function downloadFile(fileSystem: FileSystem, { path, mimeType }: SharedFile): Promise<void> {
  const bytes = new Uint8Array(await fileSystem.readBytes(path));
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  anchor.download = path.slice(path.lastIndexOf('/') + 1);
  anchor.click();
}

/** Downloads shared files and displays shared text. */
export function createBrowserShareSheet(
  fileSystem: FileSystem,
): ShareSheet & { requests: ShareRequest[] } {
  const requests: ShareRequest[] = [];
  return {
    requests,
    async share(request) {
      for (const file of request.files ?? []) {
        await downloadFile(fileSystem, file);
      }
      requests.push(request);
      showSystemMessage(`Share sheet: ${request.title}\n${request.message ?? ''}`.trim());
      return 'shared';
    },
  };
}

function selectFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export function createBrowserDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  return {
    async pickDocument() {
      const file = await selectFile();
      if (!file) {
        return null;
      }
      return {
        name: file.name,
        sizeBytes: file.size,
        async copyToCache() {
          const path = `${fileSystem.cacheDirectory}/picked/${crypto.randomUUID()}`;
          await fileSystem.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
          return path;
        },
      };
    },
    async saveDocument(file) {
      await downloadFile(fileSystem, file);
      return 'saved';
    },
  };
}
