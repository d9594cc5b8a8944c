import type { ImageError } from '@siteroll/core/images/imageError';
import { limits } from '@siteroll/core/limits';
import type { i18n as I18n } from 'i18next';

export function describeImageError(error: ImageError, i18n: I18n): string {
  return i18n.t(`imageErrors.${error.code}`, {
    ns: 'device',
    formatName: error.formatName ?? '',
    megabytes: limits.sourcePhotoBytes / 1024 ** 2,
    megapixels: limits.sourcePhotoPixels / 1_000_000,
  });
}
