import pMemoize from 'p-memoize';
import type { DeviceServices } from '../deviceServices';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { DocumentView } from './DocumentView';
import { files } from './files';
import { imageCodec } from './imageCodec';
import { createOcrModels } from './ocrModels';
import { removeEarlierTemporaryFiles } from './paths';
import { pdfRenderer } from './pdfRenderer';
import { documentPicker, photoPicker, removePickerCopies } from './pickers';
import { shareSheet } from './shareSheet';
import { createSpeechRecognizer } from './speechRecognizer';
import { keychain, keyValueStore } from './storage';
import {
  applyNativeTheme,
  clipboard,
  createConnectivity,
  links,
  locale,
  wakeLock,
} from './system';

/** Also starts deleting the temporary files of earlier launches. */
export function createPhoneDevice(serverUrl: string): DeviceServices {
  // Files that cannot be deleted now are tried again at the next launch.
  void Promise.allSettled([
    removeEarlierTemporaryFiles(),
    removePickerCopies(),
  ]);
  return {
    serverUrl: serverUrl.replace(/\/$/, ''),
    connectivity: createConnectivity(),
    speechRecognizer: createSpeechRecognizer(),
    loadOcrModels: pMemoize(createOcrModels),
    applyNativeTheme,
    camera,
    clipboard,
    documentPicker,
    files,
    imageCodec,
    keychain,
    keyValueStore,
    links,
    locale,
    pdfRenderer,
    photoPicker,
    shareSheet,
    wakeLock,
    DatePicker,
    DocumentView,
  };
}
