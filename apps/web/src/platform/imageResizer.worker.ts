import { JPEG_QUALITY_PERCENT, scaleToFit, type ResizeOptions } from "@inkfern/core/platform";

export type ResizeRequest = ResizeOptions & { uri: string };

/** The encoded image, or an error message. */
export type ResizeResponse = ArrayBuffer | string;

async function resizeImage({ uri, maxSize, format }: ResizeRequest): Promise<ArrayBuffer> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = scaleToFit(bitmap, maxSize);
  const canvas = new OffscreenCanvas(width, height);
  // A software canvas avoids an upload to the GPU and a read-back for a single draw.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("OffscreenCanvas has no 2D context");
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({
    type: `image/${format}`,
    quality: JPEG_QUALITY_PERCENT / 100
  });
  return blob.arrayBuffer();
}

self.onmessage = ({ data, ports: [replyPort] }: MessageEvent<ResizeRequest>) => {
  resizeImage(data).then(
    buffer => replyPort?.postMessage(buffer, [buffer]),
    (error: unknown) => replyPort?.postMessage(String(error))
  );
};
