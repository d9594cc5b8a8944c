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
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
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
  }, [isReady, backgroundColor, textColor, sendCommand, t]);

  return function handleMessage(message) {
    const event: ViewerEvent = JSON.parse(message);
    switch (event.type) {
      case 'ready':
        setIsReady(true);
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
