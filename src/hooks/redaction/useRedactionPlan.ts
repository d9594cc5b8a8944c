import { useEffect, useRef, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import {
  planPhotoRedaction,
  type PhotoRedactionPlan,
} from '../../services/redaction/planPhotoRedaction';

/** Runs OCR on `photo` while mounted. `plan` is null until it ends. */
export function useRedactionPlan(photo: LocalFile) {
  const device = useDevice();
  const [plan, setPlan] = useState<PhotoRedactionPlan | null>(null);
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    void planPhotoRedaction(device, photo, {
      signal: controller.signal,
      onProgress: setProgress,
    }).then(setPlan);
    return () => controller.abort();
  }, [device, photo]);

  return {
    plan,
    progress,
    skipRecognition: () => controllerRef.current?.abort(),
  };
}
