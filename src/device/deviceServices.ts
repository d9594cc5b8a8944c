import type { OcrModels } from '@siteroll/core/ocr/types';
import type { ComponentType } from 'react';
import type { ThemePreference } from '../theme';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { Connectivity } from './connectivity';
import type { DatePickerProps } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { DocumentViewProps } from './documentView';
import type { Files } from './files';
import type { ImageCodec } from './imageCodec';
import type { Keychain } from './keychain';
import type { KeyValueStore } from './keyValueStore';
import type { Links } from './links';
import type { Locale } from './locale';
import type { Notifier } from './notifier';
import type { PdfRenderer } from './pdfRenderer';
import type { PhotoPicker } from './photoPicker';
import type { ShareSheet } from './shareSheet';
import type { SpeechRecognizer } from './speechRecognizer';
import type { WakeLock } from './wakeLock';

/** Everything that the app needs from its platform. The entry point builds it and passes it to `App`. */
export interface DeviceServices {
  /** The base URL of the API, with no trailing slash. */
  serverUrl: string;
  files: Files;
  keyValueStore: KeyValueStore;
  keychain: Keychain;
  connectivity: Connectivity;
  camera: Camera;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  imageCodec: ImageCodec;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  links: Links;
  speechRecognizer: SpeechRecognizer;
  wakeLock: WakeLock;
  pdfRenderer: PdfRenderer;
  locale: Locale;
  DocumentView: ComponentType<DocumentViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Themes what the platform draws itself, such as pickers, scroll bars and the share sheet. */
  applyNativeTheme(preference: ThemePreference): void;
  /** The first call loads the runtime and the models; later calls reuse them. */
  loadOcrModels(): Promise<OcrModels>;
  /** Absent in a build that cannot take purchases. */
  billing?: Billing;
  /** Absent in a build that cannot show reminders. */
  notifier?: Notifier;
}
