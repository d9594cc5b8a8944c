import { fromByteArray } from 'base64-js';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { DocumentViewProps } from '../../../src/device/documentView';
import { useViewerBridge } from '../../../src/device/useViewerBridge';
import type { ViewerCommand } from '../../../src/device/viewerMessages';
import { files } from './files';

const frameStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};

export async function loadViewerPage(): Promise<string> {
  return (await import('../../../generated/viewer/viewer.html?raw')).default;
}

function ViewerFrame(props: DocumentViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [viewerPage, setViewerPage] = useState<string>();

  const sendCommand = useCallback((command: ViewerCommand) => {
    // A sandboxed frame has no origin to address.
    frameRef.current?.contentWindow?.postMessage(JSON.stringify(command), '*');
  }, []);

  async function sendContent() {
    sendCommand({
      type: 'chunk',
      base64: fromByteArray(await files.readBytes(props.file)),
    });
  }

  const handleViewerMessage = useViewerBridge(props, {
    sendCommand,
    sendContent,
  });
  const handleWindowMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frameRef.current?.contentWindow) {
      handleViewerMessage(event.data);
    }
  });

  useEffect(() => {
    window.addEventListener('message', handleWindowMessage);
    void loadViewerPage().then(setViewerPage);
    return () => window.removeEventListener('message', handleWindowMessage);
  }, []);

  return (
    <View style={[styles.container, props.style]}>
      {viewerPage && (
        <iframe
          ref={frameRef}
          title={props.accessibilityLabel}
          sandbox="allow-scripts"
          srcDoc={viewerPage}
          style={frameStyle}
        />
      )}
    </View>
  );
}

/** Runs the same page as the phone's WebView, in a sandboxed frame. */
export function DocumentView(props: DocumentViewProps) {
  return (
    <ViewerFrame key={`${props.file.area}/${props.file.path}`} {...props} />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
