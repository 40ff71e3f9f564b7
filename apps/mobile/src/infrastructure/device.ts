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
  photoPicker: PhotoPicker;
  DatePicker: ComponentType<DatePickerProps>;
  WebPage: ComponentType<WebPageProps>;
  /** Reports the state now and at each change. Returns the way to stop. */
  watchNetwork(onChange: (online: boolean) => void): () => void;
  openSettings(): Promise<void>;
  /** Downloads a PDF and offers it on the share sheet. */
  sharePdf(pdf: { url: string; fileName: string; headers?: Record<string, string> }): Promise<void>;
  /** Has the system run `sync` now and then while the app is not in use. Call it once, as the app loads. */
  syncInBackground(sync: () => Promise<boolean>): void;
}
