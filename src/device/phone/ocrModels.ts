import { readFile } from '@dr.pogodin/react-native-fs';
import type { FloatTensor, OcrModels } from '@siteroll/core/ocr/types';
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
  return async function runModel({
    data,
    dims,
  }: FloatTensor): Promise<FloatTensor> {
    const outputs = await session.run({ x: new Tensor('float32', data, dims) });
    return Object.values(outputs)[0] as FloatTensor;
  };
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
