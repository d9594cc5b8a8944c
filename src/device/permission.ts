/** `denied` includes the case where the system shows no prompt: offer `links.openAppSettings`. */
export type PermissionStatus = 'granted' | 'denied';
