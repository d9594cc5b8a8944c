// pdf.js uses language features that WebViews before iOS 18 lack.
import 'core-js/es';
import { toByteArray } from 'base64-js';
import type { DocumentKind } from '../src/device/documentView';
import type {
  ViewerAppearance,
  ViewerCommand,
  ViewerEvent,
} from '../src/device/viewerMessages';
import { content, zoomInButton, zoomOutButton } from './elements';
import { showPdf } from './showPdf';
import { enableZoom } from './zoom';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const chunks: BlobPart[] = [];

/** The host is a WebView, or a page that embeds this one in a frame. */
function sendEvent(event: ViewerEvent) {
  const message = JSON.stringify(event);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(message);
  } else {
    window.parent.postMessage(message, '*');
  }
}

function applyAppearance(appearance: ViewerAppearance) {
  document.body.style.setProperty('--background', appearance.backgroundColor);
  document.body.style.setProperty('--text', appearance.textColor);
  zoomInButton.setAttribute('aria-label', appearance.zoomInLabel);
  zoomOutButton.setAttribute('aria-label', appearance.zoomOutLabel);
}

async function createImageElement(file: Blob): Promise<HTMLElement> {
  const image = new Image();
  image.alt = '';
  image.src = URL.createObjectURL(file);
  await image.decode();
  return image;
}

async function createTextElement(file: Blob): Promise<HTMLElement> {
  const element = document.createElement('pre');
  element.textContent = await file.text();
  return element;
}

/** Resolves with the page count. */
async function showFile(file: Blob, kind: DocumentKind): Promise<number> {
  if (kind === 'pdf') {
    return showPdf(file, pageNumber =>
      sendEvent({ type: 'pageChange', pageNumber }),
    );
  }
  const createElement =
    kind === 'image' ? createImageElement : createTextElement;
  content.replaceChildren(await createElement(file));
  return 1;
}

async function openFile(kind: DocumentKind) {
  try {
    const pageCount = await showFile(new Blob(chunks.splice(0)), kind);
    sendEvent({ type: 'load', pageCount });
  } catch (error) {
    const isEncrypted =
      error instanceof Error && error.name === 'PasswordException';
    sendEvent({
      type: 'error',
      errorCode: isEncrypted ? 'passwordProtected' : 'damaged',
    });
  }
}

function handleMessage(message: MessageEvent<string>) {
  const command: ViewerCommand = JSON.parse(message.data);
  switch (command.type) {
    case 'appearance':
      applyAppearance(command.appearance);
      break;
    case 'chunk':
      chunks.push(new Uint8Array(toByteArray(command.base64)));
      break;
    case 'open':
      void openFile(command.kind);
  }
}

// iOS dispatches messages on `window` and Android on `document`. The capture phase receives both.
window.addEventListener('message', handleMessage, { capture: true });
enableZoom();
sendEvent({ type: 'ready' });
