import { copyFileAssets, MainBundlePath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createTemporaryPath } from '../fileNames';
import { convertPathToUri, prepareDestination } from './paths';

/** A URI that a WebView can load. */
export function getAssetUri(assetPath: string): string {
  const rootPath =
    Platform.OS === 'android' ? '/android_asset' : MainBundlePath;
  return convertPathToUri(`${rootPath}/${assetPath}`);
}

/** A file system path. Android keeps assets inside the APK, so there the asset is copied out first. */
export async function resolveAssetFile(assetPath: string): Promise<string> {
  if (Platform.OS === 'ios') {
    return `${MainBundlePath}/${assetPath}`;
  }
  const copyPath = await prepareDestination(createTemporaryPath());
  await copyFileAssets(assetPath, copyPath);
  return copyPath;
}
