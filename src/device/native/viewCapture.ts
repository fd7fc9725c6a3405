import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../types';

export const viewCapture: ViewCapture = {
  async captureView(view, { pixelWidth, pixelHeight }) {
    // react-native-view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: pixelWidth / pixelsPerUnit,
      height: pixelHeight / pixelsPerUnit,
      // The default iOS renderer can return a blank image for a view that is off-screen.
      useRenderInContext: true,
    });
    // iOS returns a path and Android returns a URI.
    return location.startsWith('file://') ? location : `file://${location}`;
  },
};
