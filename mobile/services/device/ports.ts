/** The device interfaces that the services use. They import nothing from React or Expo. */

export type Unsubscribe = () => void;

/** The subset of AsyncStorage in use. A multi-key write is not assumed to be atomic. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  getTime(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface DeviceEvents {
  subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** A relative location, because iOS changes the app's absolute paths on an update. */
export interface FileLocation {
  /** The system may empty `cache` at any time. */
  root: 'documents' | 'cache';
  path: string;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  location: FileLocation;
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadRequest extends TransferRequest {
  fields: Record<string, string>;
  mimeType: string;
}

export interface FileStore {
  /** Returns undefined if there is no file at `location`. */
  findFileUri(location: FileLocation): Promise<string | undefined>;
  copyFile(sourceUri: string, destination: FileLocation): Promise<void>;
  /** Does nothing if the directory does not exist. */
  deleteDirectory(location: FileLocation): Promise<void>;
  /** Sends `fields`, then the file, as multipart form data. Resolves for any HTTP status. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Creates the file only after a complete 2xx response. */
  downloadFile(request: TransferRequest): Promise<void>;
}

export interface PickedFile {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export type FileSource = 'camera' | 'library' | 'documents';

export class PermissionDeniedError extends Error {
  constructor(readonly source: Exclude<FileSource, 'documents'>) {
    super(`Permission denied for file source "${source}"`);
  }
}

export interface Media {
  /** Resolves to an empty list if the user cancels. May reject with `PermissionDeniedError`. */
  pickFiles(source: FileSource): Promise<PickedFile[]>;
  /** Returns an upright JPEG whose long edge is at most `maxEdgePixels`. */
  convertPhoto(uri: string, maxEdgePixels: number): Promise<Pick<PickedFile, 'uri' | 'sizeBytes'>>;
  /** Opens the system's preview and share sheet. */
  shareFile(file: Omit<PickedFile, 'sizeBytes'>): Promise<void>;
}
