import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../exchange';
import type { FileSystem } from '../storage';
import { convertPathToUri, convertUriToPath, getFileName, getParentDirectory } from './filePaths';

/** Copies use this name, because a provider's display name may contain a path separator. */
const DEFAULT_FILE_NAME = 'document';

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

export function createNativeDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  async function copyToCache(uri: string): Promise<string> {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: DEFAULT_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Copying ${uri} to the cache directory failed: ${copy.copyError}`);
    }
    // The library creates a directory with a random name outside `cacheDirectory`.
    const copyPath = convertUriToPath(copy.localUri);
    const copyDirectory = getParentDirectory(copyPath);
    const cachePath = `${fileSystem.cacheDirectory}/picked/${getFileName(copyDirectory)}`;
    await fileSystem.moveFile(copyPath, cachePath);
    await fileSystem.deletePath(copyDirectory);
    return cachePath;
  }

  return {
    async pickDocument() {
      try {
        const [{ uri, name, size }] = await pick({ mode: 'import' });
        return {
          name: name?.normalize('NFC') ?? DEFAULT_FILE_NAME,
          sizeBytes: size ?? null,
          copyToCache: () => copyToCache(uri),
        };
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
    async saveDocument({ path, mimeType }) {
      try {
        const [{ error: writeError }] = await saveDocuments({
          sourceUris: [convertPathToUri(path)],
          fileName: getFileName(path),
          mimeType,
          // iOS moves the source file by default.
          copy: true,
        });
        if (writeError) {
          throw new Error(`Saving ${path} failed: ${writeError}`);
        }
        return 'saved';
      } catch (error) {
        if (isCancellation(error)) {
          return 'dismissed';
        }
        throw error;
      }
    },
  };
}
