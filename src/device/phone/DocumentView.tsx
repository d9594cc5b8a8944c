import { stat } from '@dr.pogodin/react-native-fs';
import { useCallback, useRef, useState, type ComponentRef } from 'react';
import { WebView } from 'react-native-webview';
import { assetPaths } from '../assetPaths';
import type { DocumentViewProps } from '../documentView';
import { useViewerBridge } from '../useViewerBridge';
import type { ViewerCommand } from '../viewerMessages';
import { getAssetUri } from './assets';
import { readBase64Chunks } from './chunkedReads';
import { getAbsolutePath } from './paths';

const MAX_RESTART_COUNT = 3;

const viewerSource = { uri: getAssetUri(assetPaths.viewerPage) };

function ViewerWebView({
  onProcessEnd,
  ...props
}: DocumentViewProps & { onProcessEnd(): void }) {
  const webViewRef = useRef<ComponentRef<typeof WebView>>(null);

  const sendCommand = useCallback((command: ViewerCommand) => {
    webViewRef.current?.postMessage(JSON.stringify(command));
  }, []);

  // The content travels in messages, so the page needs no access to the app's files.
  async function sendContent() {
    const path = getAbsolutePath(props.file);
    const { size } = await stat(path);
    await readBase64Chunks(path, size, base64 =>
      sendCommand({ type: 'chunk', base64 }),
    );
  }

  const handleViewerMessage = useViewerBridge(props, {
    sendCommand,
    sendContent,
  });

  return (
    <WebView
      ref={webViewRef}
      source={viewerSource}
      originWhitelist={['file://*']}
      accessibilityLabel={props.accessibilityLabel}
      containerStyle={props.style}
      style={{ backgroundColor: props.backgroundColor }}
      bounces={false}
      nestedScrollEnabled
      setBuiltInZoomControls={false}
      onMessage={event => handleViewerMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onProcessEnd}
      onRenderProcessGone={onProcessEnd}
    />
  );
}

/** Replaces the WebView when the system ends its process, as it does under memory pressure. */
export function DocumentView(props: DocumentViewProps) {
  const [restartCount, setRestartCount] = useState(0);

  function handleProcessEnd() {
    if (restartCount < MAX_RESTART_COUNT) {
      setRestartCount(restartCount + 1);
    } else {
      props.onError('damaged');
    }
  }

  return (
    <ViewerWebView
      key={`${getAbsolutePath(props.file)}:${restartCount}`}
      {...props}
      onProcessEnd={handleProcessEnd}
    />
  );
}
