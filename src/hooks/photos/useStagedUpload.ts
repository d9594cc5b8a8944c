import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { createId } from '../../services/createId';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import { useAccount } from '../app/useAccount';
import { useSiteState } from '../app/useStoredState';
import { useSite } from '../sites/useSite';

export interface StagedPhoto extends PreparedPhoto {
  id: string;
  caption: string;
  redacted: boolean;
}

interface StagedUpload {
  unit: string | null;
  photos: StagedPhoto[];
}

const EMPTY_UPLOAD: StagedUpload = { unit: null, photos: [] };

/** The photos that the user has taken or picked for the log and not uploaded yet. They survive a restart. */
export function useStagedUpload() {
  const { files } = useDevice();
  const directory = `${useAccount().stateDirectory}/${useSite().id}/stagedPhotos`;
  const [upload, saveUpload, getUpload, commitUpload] = useSiteState(
    'stagedUpload',
    EMPTY_UPLOAD,
  );

  function updatePhotos(
    getNextPhotos: (photos: StagedPhoto[]) => StagedPhoto[],
  ) {
    const currentUpload = getUpload();
    return saveUpload({
      ...currentUpload,
      photos: getNextPhotos(currentUpload.photos),
    });
  }

  /** Moves the photo's file to persistent storage. Without `index`, the photo is appended. */
  async function addPhoto(
    photo: PreparedPhoto & Partial<StagedPhoto>,
    index = Infinity,
  ): Promise<void> {
    const id = createId();
    const file: LocalFile = {
      area: 'persistent',
      path: `${directory}/${id}.jpg`,
    };
    await files.copyFile(photo.file, file);
    const stagedPhoto = { caption: '', redacted: false, ...photo, id, file };
    await commitUpload(({ unit, photos }) => ({
      unit,
      photos: [...photos.slice(0, index), stagedPhoto, ...photos.slice(index)],
    }));
    await files.removePath(photo.file);
  }

  async function removePhoto({ id, file }: StagedPhoto): Promise<void> {
    await updatePhotos(photos => photos.filter(photo => photo.id !== id));
    await files.removePath(file);
  }

  async function clearUpload(): Promise<void> {
    await saveUpload(EMPTY_UPLOAD);
    await files.removePath({ area: 'persistent', path: directory });
  }

  return {
    ...upload,
    addPhoto,
    removePhoto,
    clearUpload,
    setUnit: (unit: string | null) => saveUpload({ ...getUpload(), unit }),
    setCaption: (photoId: string, caption: string) =>
      updatePhotos(photos =>
        photos.map(photo =>
          photo.id === photoId ? { ...photo, caption } : photo,
        ),
      ),
  };
}
