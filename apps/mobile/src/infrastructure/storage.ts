export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The keychain. A read that throws means "not now", and never "signed out". */
export type SecretStore = Omit<KeyValueStore, 'getAllKeys'>;

/** Photos taken on this phone, by file id, kept until the server has the answer that names them. */
export interface PhotoFiles {
  /** Moves a JPEG from a temporary address to where the system will not purge it, and copies it to the downloads. */
  keep(fileId: string, temporaryUri: string): Promise<void>;
  /** An address that an image view can show, or null when the phone has no such photo. */
  uriOf(fileId: string): Promise<string | null>;
  /** The photo as this platform's FormData takes it, or null when the phone has no such photo. */
  formPartOf(fileId: string): Promise<Blob | null>;
  remove(fileId: string): Promise<void>;
}

/** All that syncing needs from a device. */
export interface DeviceStorage {
  storage: KeyValueStore;
  secrets: SecretStore;
  photoFiles: PhotoFiles;
  /** A random UUID. */
  newId(): string;
}
