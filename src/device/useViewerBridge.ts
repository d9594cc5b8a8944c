import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentViewProps } from './documentView';
import type { ViewerCommand, ViewerEvent } from './viewerMessages';

interface ViewerTransport {
  /** Must keep its identity between renders. */
  sendCommand(command: ViewerCommand): void;
  /** Sends the content of the file as `chunk` commands. */
  sendContent(): Promise<void>;
}

/** Drives the viewer page for a `DocumentView`. Returns the handler for the messages of that page. */
export function useViewerBridge(
  {
    kind,
    backgroundColor,
    textColor,
    onLoad,
    onPageChange,
    onError,
  }: DocumentViewProps,
  { sendCommand, sendContent }: ViewerTransport,
): (message: string) => void {
  const { t } = useTranslation('device');
  // A count and not a flag, because the page reloads after the system ends its process.
  const [readyCount, setReadyCount] = useState(0);

  useEffect(() => {
    if (readyCount > 0) {
      sendCommand({
        type: 'appearance',
        appearance: {
          backgroundColor,
          textColor,
          zoomInLabel: t('zoomIn'),
          zoomOutLabel: t('zoomOut'),
        },
      });
    }
  }, [readyCount, backgroundColor, textColor, sendCommand, t]);

  return function handleMessage(message) {
    const event: ViewerEvent = JSON.parse(message);
    switch (event.type) {
      case 'ready':
        setReadyCount(count => count + 1);
        sendContent().then(
          () => sendCommand({ type: 'open', kind }),
          () => onError('damaged'),
        );
        break;
      case 'load':
        onLoad?.(event.pageCount);
        break;
      case 'pageChange':
        onPageChange?.(event.pageNumber);
        break;
      case 'error':
        onError(event.errorCode);
    }
  };
}
