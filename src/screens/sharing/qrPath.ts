import { create } from 'qrcode';

const QUIET_ZONE_MODULE_COUNT = 4;

/** Encodes `text` as an SVG path in a square of `moduleCount` units, quiet zone included. */
export function createQrPath(text: string) {
  const { modules } = create(text, { errorCorrectionLevel: 'M' });
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) {
        path += `M${column + QUIET_ZONE_MODULE_COUNT} ${row + QUIET_ZONE_MODULE_COUNT}h1v1h-1z`;
      }
    }
  }
  return { path, moduleCount: modules.size + 2 * QUIET_ZONE_MODULE_COUNT };
}
