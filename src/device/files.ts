/**
 * A file in the app's own storage. `path` is relative, so it stays valid when an upgrade moves the storage directory.
 *
 * - `persistent`: kept until the app removes it.
 * - `cache`: the operating system may remove it at any time.
 * - `temporary`: removed at the next start of the app.
 */
export interface LocalFile {
  area: 'persistent' | 'cache' | 'temporary';
  path: string;
}

/** A local file with the name and media type under which it is uploaded or shared. */
export interface NamedFile {
  file: LocalFile;
  name: string;
  mimeType: string;
}

/** A download fails after receiving no data for this long. */
export const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/** Methods that create a file also create its parent directories and replace an existing file. */
export interface Files {
  /** With `maxByteCount`, reads only the start of the file. */
  readBytes(file: LocalFile, maxByteCount?: number): Promise<Uint8Array>;
  writeBytes(file: LocalFile, bytes: Uint8Array): Promise<void>;
  copyFile(source: LocalFile, destination: LocalFile): Promise<void>;
  /** Removes a file, or a directory with its content. A missing path is not an error. */
  removePath(target: LocalFile): Promise<void>;
  /** The names of the direct children of `directory`; empty when it is missing. */
  listDirectory(directory: LocalFile): Promise<string[]>;
  /** The size of a file, or of all files under a directory; 0 when it is missing. */
  getByteCount(target: LocalFile): Promise<number>;
  /** A URI for `<Image>`, or null when the file is missing. */
  getUri(file: LocalFile): Promise<string | null>;
  /**
   * Resolves with the HTTP status and rejects on a network failure or timeout.
   * `destination` is created only by a complete response with status 200.
   */
  downloadFile(
    request: DownloadRequest,
    destination: LocalFile,
  ): Promise<{ status: number }>;
  appendToForm(form: FormData, field: string, upload: NamedFile): Promise<void>;
}
