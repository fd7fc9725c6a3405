import { toPng } from 'html-to-image';
import type { ViewCapture } from '../../../src/device/types';

export const viewCapture: ViewCapture = {
  async captureView(view, { pixelWidth, pixelHeight }) {
    const element: unknown = view.current;
    if (!(element instanceof HTMLElement)) {
      throw new Error('captureView needs a ref to a mounted view');
    }
    return toPng(element, {
      canvasWidth: pixelWidth,
      canvasHeight: pixelHeight,
      pixelRatio: 1,
      // The copy would otherwise keep the view's off-screen position.
      style: { position: 'relative', inset: '0', margin: '0' },
    });
  },
};
