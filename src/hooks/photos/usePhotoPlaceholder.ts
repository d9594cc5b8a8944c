import { toByteArray } from 'base64-js';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { thumbHashToAverageRGBA, thumbHashToDataURL } from 'thumbhash';

/** Lists render ahead of the viewport, so most thumbnails load before their placeholder would be seen. */
const DECODE_DELAY_MS = 250;

function getAverageColor(thumbhash: Uint8Array): string {
  const color = thumbHashToAverageRGBA(thumbhash);
  const channels = [color.r, color.g, color.b];
  return `rgb(${channels.map(channel => Math.round(channel * 255)).join(', ')})`;
}

/**
 * The photo's average `color`, and the `uri` of its blurred preview once the thumbnail has been missing
 * for `DECODE_DELAY_MS`. The preview is decoded on the JavaScript thread and needs its own image view.
 */
export function usePhotoPlaceholder(
  thumbhash: string | undefined,
  hasThumbnail: boolean,
): { color?: string; uri?: string } {
  const [overdueThumbhash, setOverdueThumbhash] = useState<string>();

  useEffect(() => {
    if (!thumbhash || hasThumbnail) {
      return;
    }
    // As a transition, the preview yields to new rows and to loaded thumbnails.
    const timer = setTimeout(
      () => startTransition(() => setOverdueThumbhash(thumbhash)),
      DECODE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [thumbhash, hasThumbnail]);

  // A recycled list cell still holds the state of its previous photo.
  const isOverdue = overdueThumbhash === thumbhash;
  return useMemo(() => {
    if (!thumbhash) {
      return {};
    }
    const bytes = toByteArray(thumbhash);
    return {
      color: getAverageColor(bytes),
      uri: isOverdue ? thumbHashToDataURL(bytes) : undefined,
    };
  }, [thumbhash, isOverdue]);
}
