import { buildPath } from '@siteroll/core/api/route';
import {
  documentRoutes,
  type SiteDocument,
} from '@siteroll/core/contracts/documents';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import type { ApiQueryKey } from '../../services/cache/queryKeys';
import {
  getDocumentCacheKey,
  type DocumentVariant,
} from '../../services/documents/documentCache';
import { useAccount } from '../app/useAccount';
import { getQueryStatus } from '../data/queryStatus';

const downloadRoutes = {
  file: documentRoutes.getFile,
  thumbnail: documentRoutes.getThumbnail,
};

/** The phone's copy of the document or of its thumbnail, which is downloaded on first use. */
export function useDocumentFile(
  document: SiteDocument,
  variant: DocumentVariant,
) {
  const { files } = useDevice();
  const { userId, api, outbox, fileCache } = useAccount();
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const route = downloadRoutes[variant];
  const params = { siteId: document.siteId, documentId: document.id };
  const queryKey: ApiQueryKey = [
    userId,
    document.siteId,
    { path: buildPath(route.path, params) },
  ];

  function createFile(destination: LocalFile): Promise<void> {
    const upload = variant === 'file' && outbox.findUpload(document.id);
    return upload
      ? files.copyFile(upload.file, destination)
      : api.downloadFile(
          route,
          { params, onProgress: setReceivedByteCount },
          destination,
        );
  }

  const result = useQuery({
    queryKey,
    queryFn: () =>
      fileCache.loadFile(getDocumentCacheKey(document, variant), createFile),
    enabled: variant === 'file' || document.hasThumbnail,
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return {
    ...getQueryStatus(result),
    cachedFile: result.data,
    receivedByteCount,
  };
}

export type DocumentFileQuery = ReturnType<typeof useDocumentFile>;
