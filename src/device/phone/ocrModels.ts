import { readFile } from '@dr.pogodin/react-native-fs';
import { createModelRunner } from '@siteroll/core/ocr/createModelRunner';
import type { OcrModels } from '@siteroll/core/ocr/types';
import { assetPaths } from '../assetPaths';
import { resolveAssetFile } from './assets';

async function loadModel(assetPath: string) {
  // Importing the package loads its native library, which most launches do not need.
  const { InferenceSession, Tensor } = await import('onnxruntime-react-native');
  const modelPath = await resolveAssetFile(assetPath);
  // Both options would keep the memory of the largest inference for the life of the session.
  const session = await InferenceSession.create(modelPath, {
    enableCpuMemArena: false,
    enableMemPattern: false,
  });
  return createModelRunner(session, Tensor);
}

export async function createOcrModels(): Promise<OcrModels> {
  return {
    runDetection: await loadModel(assetPaths.ocrDetection),
    runRecognition: await loadModel(assetPaths.ocrRecognition),
    dictionary: await readFile(
      await resolveAssetFile(assetPaths.ocrDictionary),
      'utf8',
    ),
  };
}
