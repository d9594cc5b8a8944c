import type { ImageSize } from '@siteroll/core/images/imageSize';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Fits `imageSize` into the view that `handleAreaLayout` measures. `scale` is 0 until the first layout. */
export function useFittedSize({ width, height }: ImageSize) {
  const [area, setArea] = useState<ImageSize>({ width: 0, height: 0 });
  const scale = Math.min(area.width / width, area.height / height);
  return {
    area,
    scale,
    displaySize: { width: width * scale, height: height * scale },
    handleAreaLayout: (event: LayoutChangeEvent) =>
      setArea(event.nativeEvent.layout),
  };
}
