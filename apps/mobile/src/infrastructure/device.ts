import type { Day } from '@tenon/domain';
import type { ComponentType } from 'react';
import type { DeviceStorage } from './storage';

export type PhotoSource = 'camera' | 'gallery';

/** Photos come as the temporary address of a JPEG within the limits, or as null when there is none. */
export interface PhotoPicker {
  /** Asks if need be. The gallery needs no permission, since the system hands over only what the user picks. */
  mayUseCamera(): Promise<boolean>;
  pick(source: PhotoSource): Promise<string | null>;
  /** The photo that was being taken when Android ended the app to free memory. */
  recover(): Promise<string | null>;
}

export type FileContent = Uint8Array<ArrayBuffer>;

/** Copies of files that the server holds, by file name. The system may purge them when it runs out of room. */
export interface Downloads {
  uriOf(name: string): Promise<string | null>;
  /** Resolves with the copy's address. */
  save(name: string, content: FileContent): Promise<string>;
  keepOnly(names: Set<string>): Promise<void>;
}

export const photoFileName = (fileId: string): string => `${fileId}.jpg`;

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDay: Day;
  onPick(day: Day): void;
  onDismiss(): void;
}

export interface WebPageProps {
  url: string;
  title: string;
  onLoad(): void;
  onError(): void;
}

/** All that the app needs from the device that it runs on. */
export interface Device extends DeviceStorage {
  apiUrl: string;
  downloads: Downloads;
  photoPicker: PhotoPicker;
  DatePicker: ComponentType<DatePickerProps>;
  WebPage: ComponentType<WebPageProps>;
  /** Reports the state now and at each change. Returns the way to stop. */
  watchNetwork(onChange: (online: boolean) => void): () => void;
  openSettings(): Promise<void>;
  /** Offers a downloaded PDF on the share sheet. */
  sharePdf(uri: string, fileName: string): Promise<void>;
  /** Has the system run `sync` now and then while the app is not in use. Call it once, as the app loads. */
  syncInBackground(sync: () => Promise<boolean>): void;
}
