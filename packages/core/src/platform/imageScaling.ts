export const JPEG_QUALITY_PERCENT = 85;

interface ImageSize {
  width: number;
  height: number;
}

/** Keeps the aspect ratio, never enlarges, and returns whole pixels of at least 1. */
export function scaleToFit({ width, height }: ImageSize, maxSize: number): ImageSize {
  const scale = Math.min(1, maxSize / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale))
  };
}
