import { createModelRunner } from '@siteroll/core/ocr/createModelRunner';
import type { OcrModels } from '@siteroll/core/ocr/types';
import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import detectionUrl from '../../../generated/ocr/detection.onnx?url';
import dictionary from '../../../generated/ocr/dictionary.txt?raw';
import recognitionUrl from '../../../generated/ocr/recognition.onnx?url';

// The WebAssembly build has no telemetry, and this path keeps it from using a CDN.
env.wasm.wasmPaths = { wasm: wasmUrl };
env.wasm.numThreads = 1;

async function loadModel(modelUrl: string) {
  const session = await InferenceSession.create(modelUrl, {
    logSeverityLevel: 3,
  });
  return createModelRunner(session, Tensor);
}

export async function createOcrModels(): Promise<OcrModels> {
  return {
    runDetection: await loadModel(detectionUrl),
    runRecognition: await loadModel(recognitionUrl),
    dictionary,
  };
}
