import jsQR from 'jsqr'
import { toDataURL } from 'qrcode'

export function renderQrImage(text: string): Promise<string> {
  return toDataURL(text, { margin: 2, scale: 8 })
}

/** Returns null when the file is no image or holds no QR code. */
export async function decodeQrImage(file: Blob): Promise<string | null> {
  const bitmap = await createImageBitmap(file).catch(() => null)
  if (!bitmap) return null
  const { width, height } = bitmap
  const context = new OffscreenCanvas(width, height).getContext('2d')!
  // jsQR reads a transparent pixel as black.
  context.fillStyle = 'white'
  context.fillRect(0, 0, width, height)
  context.drawImage(bitmap, 0, 0)
  const { data } = context.getImageData(0, 0, width, height)
  return jsQR(data, width, height)?.data ?? null
}
