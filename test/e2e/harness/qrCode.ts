import decodePixels from 'jsqr';
import sharp from 'sharp';

/** Returns the text of the QR code in `image`, and its width in pixels without the quiet zone. */
export async function decodeQrCode(image: Buffer) {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const code = decodePixels(new Uint8ClampedArray(data), info.width, info.height);
  if (!code) {
    throw new Error(`No QR code was found in an image of ${info.width} × ${info.height} pixels`);
  }
  const { topLeftCorner, topRightCorner } = code.location;
  return { text: code.data, pixelWidth: topRightCorner.x - topLeftCorner.x };
}
