import { useDevice } from '../../device/DeviceContext';
import type { JpegFile } from '../../device/imageCodec';
import { useAppNavigation } from '../../navigation/routes';
import { createResultChannel } from '../../navigation/screenResult';

export interface RedactionResult<Photo extends JpegFile = JpegFile> {
  /** The input with its file replaced by the redacted copy, which is in the temporary area. */
  photo: Photo;
  accountLast4: string | null;
}

export const redactionChannel = createResultChannel<RedactionResult>();

/**
 * The returned function opens the review screen for one photo and resolves with
 * null on cancel. It deletes the unredacted `photo.file` in both cases.
 */
export function useRedactPhoto() {
  const navigation = useAppNavigation();
  const { files } = useDevice();

  return async function redactPhoto<Photo extends JpegFile>(
    photo: Photo,
    batchPosition?: { index: number; count: number },
  ): Promise<RedactionResult<Photo> | null> {
    const result = await redactionChannel.requestResult(requestId =>
      navigation.push('Redaction', { requestId, photo, batchPosition }),
    );
    await files.removePath(photo.file);
    return result && { ...result, photo: { ...photo, ...result.photo } };
  };
}
