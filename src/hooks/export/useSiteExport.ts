import { exportRoutes } from '@siteroll/core/contracts/export';
import { useEffect, useRef, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { createTemporaryPath } from '../../device/fileNames';
import { useAccount } from '../app/useAccount';
import { useDescribeError, useErrorToast } from '../app/useErrorToast';
import { useSite, useToday } from '../sites/useSite';

type ExportState =
  | { status: 'idle' }
  | { status: 'downloading' | 'ready'; byteCount: number }
  | { status: 'failed'; reason: string };

/** Downloads the archive and shares it. Unmounting aborts the download and removes the file. */
export function useSiteExport() {
  const { files, shareSheet, wakeLock } = useDevice();
  const { api } = useAccount();
  const site = useSite();
  const fileName = `${useToday()} ${site.name}.zip`;
  const describeError = useDescribeError();
  const showError = useErrorToast();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const [file] = useState(() => createTemporaryPath('.zip'));
  const abortController = useRef<AbortController>(null);

  useEffect(
    () => () => {
      abortController.current?.abort();
      files
        .removePath(file)
        .catch((error: unknown) =>
          console.warn('Failed to remove the export archive', error),
        );
    },
    [files, file],
  );

  // iOS suspends the download when the screen locks.
  useEffect(
    () => (state.status === 'downloading' ? wakeLock.acquireLock() : undefined),
    [state.status, wakeLock],
  );

  async function shareArchive() {
    await shareSheet
      .shareContent({
        files: [{ file, name: fileName, mimeType: 'application/zip' }],
      })
      .catch(showError);
  }

  // A native progress event can arrive after the download has ended.
  function handleProgress(byteCount: number) {
    setState(current =>
      current.status === 'downloading' ? { ...current, byteCount } : current,
    );
  }

  async function startExport() {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setState({ status: 'downloading', byteCount: 0 });
    try {
      await api.downloadFile(
        exportRoutes.download,
        { params: { siteId: site.id }, signal, onProgress: handleProgress },
        file,
      );
      setState({ status: 'ready', byteCount: await files.getByteCount(file) });
      await shareArchive();
    } catch (error) {
      if (!signal.aborted) {
        setState({ status: 'failed', reason: describeError(error).message });
      }
    }
  }

  function cancelExport() {
    abortController.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, fileName, startExport, cancelExport, shareArchive };
}
