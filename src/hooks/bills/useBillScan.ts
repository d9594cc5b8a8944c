import { billRoutes } from '@siteroll/core/contracts/bills';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { useAccount } from '../app/useAccount';
import { useSite } from '../sites/useSite';

const SCAN_TIMEOUT_MS = 90_000;

/** Sends the redacted `scan` for extraction, and deletes it on unmount. A mutation keeps the result out of the stored cache. */
export function useBillScan(scan: LocalFile) {
  const { api } = useAccount();
  const { files } = useDevice();
  const siteId = useSite().id;
  const [controller] = useState(() => new AbortController());
  const { mutate, data, error } = useMutation({
    networkMode: 'always',
    mutationFn: () =>
      api.callRoute(billRoutes.scan, {
        params: { siteId },
        file: { file: scan, name: 'bill.jpg', mimeType: 'image/jpeg' },
        signal: controller.signal,
        timeoutMs: SCAN_TIMEOUT_MS,
      }),
  });

  useEffect(() => {
    mutate();
    return () => {
      controller.abort();
      void files.removePath(scan);
    };
  }, [mutate, controller, files, scan]);

  return { fields: data, error, retryScan: () => mutate() };
}
