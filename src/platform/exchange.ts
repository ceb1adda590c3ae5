export interface SharedFile {
  /** The recipient sees the last segment of this path as the file name. */
  path: string;
  mimeType: string;
}

export interface ShareRequest {
  title: string;
  message?: string;
  files?: readonly SharedFile[];
}

export interface ShareSheet {
  share(request: ShareRequest): Promise<'shared' | 'dismissed'>;
}

export interface PickedDocument {
  name: string;
  /** Null when the document provider does not report a size. */
  sizeBytes: number | null;
  /** Copies the document into the cache directory and resolves to a `FileSystem` path. */
  copyToCache(): Promise<string>;
}

export interface DocumentPicker {
  /** Offers files of every type. Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Copies `file` to a location that the user selects. Rejects when the copy fails. */
  saveDocument(file: SharedFile): Promise<'saved' | 'dismissed'>;
}

export interface Clipboard {
  setText(text: string): void;
}

export interface LinkOpener {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens the system maps app at the destination. */
  openMapsApp(destination: { lat: number; lon: number; label: string }): Promise<void>;
}

/** The `zalaz://` links that open the app. */
export interface IncomingLinks {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): () => void;
}
