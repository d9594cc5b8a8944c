import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';

/** A URI for `<Image>`; null while it loads and when the file is missing. */
export function useFileUri({ area, path }: LocalFile): string | null {
  const { files } = useDevice();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void files
      .getUri({ area, path })
      .then(fileUri => isCurrent && setUri(fileUri));
    return () => {
      isCurrent = false;
    };
  }, [files, area, path]);

  return uri;
}
