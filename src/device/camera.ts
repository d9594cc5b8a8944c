import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LocalFile } from './files';
import type { PermissionStatus } from './permission';

export type CameraFacing = 'back' | 'front';
export type FlashMode = 'off' | 'auto' | 'on';

export interface CameraCapabilities {
  hasFlash: boolean;
  canSwitchFacing: boolean;
}

export interface ViewfinderHandle {
  /** Writes a JPEG to the temporary area. The caller removes it. */
  capturePhoto(): Promise<LocalFile>;
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  facing: CameraFacing;
  flashMode: FlashMode;
  /** False releases the camera, as a screen must when it loses focus. */
  isActive: boolean;
  /** The preview is cropped to fill the view. A phone's photo is 3:4, so a 3:4 view shows all of it. */
  style?: StyleProp<ViewStyle>;
  /** Called when `capturePhoto` becomes available, and again after `facing` changes. */
  onReady(capabilities: CameraCapabilities): void;
  /** Reports the clockwise rotation that keeps a view upright when the phone turns and the screen does not. */
  onRotationChange(rotationDegrees: number): void;
  /** There is no camera, or it failed. */
  onError(error: Error): void;
}

export interface Camera {
  /** Prompts only if the user has not decided yet. Mount `Viewfinder` after `granted`. */
  requestPermission(): Promise<PermissionStatus>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
