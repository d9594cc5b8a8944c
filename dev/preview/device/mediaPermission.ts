import type { PermissionStatus } from '../../../src/device/permission';

export function stopStream(stream: MediaStream) {
  stream.getTracks().forEach(track => track.stop());
}

/** A browser prompts only when a stream is opened. Missing hardware is reported later, on use. */
export async function requestMediaPermission(
  constraints: MediaStreamConstraints,
): Promise<PermissionStatus> {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia(constraints));
    return 'granted';
  } catch (error) {
    const isDenied =
      error instanceof DOMException && error.name === 'NotAllowedError';
    return isDenied ? 'denied' : 'granted';
  }
}
