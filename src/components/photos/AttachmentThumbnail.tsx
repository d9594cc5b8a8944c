import { Image, StyleSheet } from 'react-native';
import type { LocalFile } from '../../device/files';
import { useFileUri } from '../../hooks/app/useFileUri';
import type { PhotoAttachment } from '../../services/photos/photoAttachment';
import { PhotoThumbnail } from './PhotoThumbnail';
import { ThumbnailFrame, type ThumbnailFrameProps } from './ThumbnailFrame';

export function LocalImage({
  file,
  resizeMode,
}: {
  file: LocalFile;
  resizeMode?: 'contain';
}) {
  const uri = useFileUri(file);
  // `resize` makes Android decode the file at the view's size.
  return uri ? (
    <Image
      source={{ uri }}
      resizeMethod="resize"
      resizeMode={resizeMode}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

export function AttachmentThumbnail({
  attachment,
  ...frameProps
}: ThumbnailFrameProps & { attachment: PhotoAttachment }) {
  if (typeof attachment === 'string') {
    return <PhotoThumbnail photoId={attachment} {...frameProps} />;
  }
  return (
    <ThumbnailFrame {...frameProps}>
      <LocalImage key={attachment.file.path} file={attachment.file} />
      {frameProps.children}
    </ThumbnailFrame>
  );
}
