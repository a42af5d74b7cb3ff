import type { MapsPlatform } from '@lotline/core';
import type { ComponentType } from 'react';
import type { DeviceEvents, FileStore, KeyValueStore, Media, SecretStore } from './ports';

export interface Links {
  mapsPlatform: MapsPlatform;
  canPlaceCalls(): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface DateTimePickerProps {
  /** Android has no picker for both at once. */
  mode: 'date' | 'time';
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface PdfViewerProps {
  uri: string;
  onError: () => void;
}

/** Everything that the app needs from the device. An entry point passes one to `Root`. */
export interface Device {
  storage: KeyValueStore;
  secrets: SecretStore;
  events: DeviceEvents;
  files: FileStore;
  media: Media;
  links: Links;
  createId: () => string;
  copyText(text: string): Promise<void>;
  playSuccessHaptic(): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
}
