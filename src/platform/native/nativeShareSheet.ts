import Share from 'react-native-share';
import type { SharedFile, ShareSheet } from '../exchange';
import type { FileSystem } from '../storage';
import { convertPathToUri, getFileName } from './filePaths';

export function createNativeShareSheet(fileSystem: FileSystem): ShareSheet {
  const stagingDirectory = `${fileSystem.cacheDirectory}/share-staging`;

  /**
   * Android's file provider serves only the cache directory. The copies stay until the next share,
   * because the receiving app reads them after the sheet has closed.
   */
  async function stageFile({ path }: SharedFile, fileIndex: number): Promise<string> {
    if (path.startsWith(`${fileSystem.cacheDirectory}/`)) {
      return path;
    }
    const stagedPath = `${stagingDirectory}/${fileIndex}/${getFileName(path)}`;
    await fileSystem.copyFile(path, stagedPath);
    return stagedPath;
  }

  return {
    async share({ title, message, files = [] }) {
      await fileSystem.deletePath(stagingDirectory);
      const urls = (await Promise.all(files.map(stageFile))).map(convertPathToUri);
      const { success } = await Share.open({
        title,
        subject: title,
        failOnCancel: false,
        ...(message && { message }),
        // `urls` selects Android's ACTION_SEND_MULTIPLE, which fewer apps accept.
        ...(urls.length === 1 && { url: urls[0], type: files[0].mimeType }),
        ...(urls.length > 1 && { urls }),
      });
      return success ? 'shared' : 'dismissed';
    },
  };
}
