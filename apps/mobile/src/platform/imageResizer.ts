import { JPEG_QUALITY_PERCENT, scaleToFit, type ImageResizer } from "@inkfern/core/platform";
import { Images } from "react-native-nitro-image";
import { fromFileUri } from "./fileSystem";

export const nativeImageResizer: ImageResizer = {
  async resize(uri, { maxSize, format }) {
    const source = await Images.loadFromFileAsync(fromFileUri(uri));
    const { width, height } = scaleToFit(source, maxSize);
    // Also at an unchanged size: on iOS, drawing applies the photo's orientation to the pixels.
    const resized = await source.resizeAsync(width, height);
    const { buffer } = await resized.toEncodedImageDataAsync(
      format === "jpeg" ? "jpg" : "png",
      JPEG_QUALITY_PERCENT
    );
    return new Uint8Array(buffer);
  }
};
