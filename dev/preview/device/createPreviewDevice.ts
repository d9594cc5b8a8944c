import pMemoize from 'p-memoize';
import type { DeviceServices } from '../../../src/device/deviceServices';
import type { PdfRenderer } from '../../../src/device/pdfRenderer';
import { createLocalBilling } from '../../billing/localBilling';
import { writeTemporaryBlob } from './blobStore';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { DocumentView, loadViewerPage } from './DocumentView';
import { files } from './files';
import { loadFontFiles } from './fonts';
import { imageCodec } from './imageCodec';
import { notifier } from './notifier';
import { documentPicker, photoPicker } from './pickers';
import { shareSheet } from './shareSheet';
import { speechRecognizer } from './speechRecognizer';
import { keychain, keyValueStore } from './storage';
import {
  applyNativeTheme,
  clipboard,
  connectivity,
  links,
  locale,
  wakeLock,
} from './system';

const importPrinter = () => import('./pdf/printHtml');

const pdfRenderer: PdfRenderer = {
  async renderPdf(html) {
    const { printHtml } = await importPrinter();
    return writeTemporaryBlob(await printHtml(html), '.pdf');
  },
};

const loadOcrModels = pMemoize(async () => {
  const { createOcrModels } = await import('./ocrModels');
  return createOcrModels();
});

/** A phone has these installed, so they must also work after the browser goes offline. */
function preloadOfflineFeatures() {
  void Promise.allSettled([importPrinter(), loadFontFiles(), loadViewerPage()]);
}

export async function createPreviewDevice({
  serverUrl,
}: Pick<DeviceServices, 'serverUrl'>): Promise<DeviceServices> {
  await files.removePath({ area: 'temporary', path: '' });
  requestIdleCallback(preloadOfflineFeatures);
  return {
    serverUrl,
    files,
    keyValueStore,
    keychain,
    connectivity,
    camera,
    photoPicker,
    documentPicker,
    imageCodec,
    clipboard,
    shareSheet,
    wakeLock,
    links,
    speechRecognizer,
    pdfRenderer,
    locale,
    DocumentView,
    DatePicker,
    applyNativeTheme,
    loadOcrModels,
    billing: createLocalBilling(keyValueStore),
    notifier: 'Notification' in window ? notifier : undefined,
  };
}
