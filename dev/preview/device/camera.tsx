import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
} from 'react';
import { View } from 'react-native';
import type { Camera, ViewfinderProps } from '../../../src/device/camera';
import { writeTemporaryBlob } from './blobStore';
import { drawOnCanvas } from './canvas';
import { requestMediaPermission, stopStream } from './mediaPermission';

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** In m/s². Gravity along the device's short edge exceeds this past a turn of 45 degrees. */
const SIDEWAYS_ACCELERATION = 7;

function Viewfinder({
  ref,
  facing,
  isActive,
  style,
  onReady,
  onRotationChange,
  onError,
}: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    function handleMotion(event: DeviceMotionEvent) {
      const acceleration = event.accelerationIncludingGravity?.x;
      // A browser with no sensor sends one event with null values.
      if (typeof acceleration !== 'number') {
        return;
      }
      const isSideways = Math.abs(acceleration) > SIDEWAYS_ACCELERATION;
      onRotationChange(isSideways ? Math.sign(acceleration) * 90 : 0);
    }
    window.addEventListener('devicemotion', handleMotion);
    return () => window.removeEventListener('devicemotion', handleMotion);
  }, [onRotationChange]);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return;
    }
    const streamPromise = navigator.mediaDevices.getUserMedia({
      video: {
        facingMode: facing === 'back' ? 'environment' : 'user',
        width: 1280,
        height: 960,
      },
    });
    streamPromise.then(
      stream => {
        video.srcObject = stream;
      },
      error => handleError(error),
    );
    return () => {
      // A rejection was already reported above.
      streamPromise.then(stopStream, () => {});
    };
  }, [facing, isActive]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const video = videoRef.current;
      if (!video?.videoWidth) {
        throw new Error('capturePhoto was called before onReady');
      }
      const { canvas } = drawOnCanvas(video, {
        width: video.videoWidth,
        height: video.videoHeight,
      });
      return writeTemporaryBlob(
        await canvas.convertToBlob({ type: 'image/jpeg' }),
        '.jpg',
      );
    },
  }));

  async function handleLoadedData() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    const cameraCount = devices.filter(
      ({ kind }) => kind === 'videoinput',
    ).length;
    onReady({ hasFlash: false, canSwitchFacing: cameraCount > 1 });
  }

  return (
    <View style={style}>
      <video
        ref={videoRef}
        style={videoStyle}
        autoPlay
        muted
        playsInline
        aria-hidden
        onLoadedData={handleLoadedData}
      />
    </View>
  );
}

export const camera: Camera = {
  requestPermission: () => requestMediaPermission({ video: true }),
  Viewfinder,
};
