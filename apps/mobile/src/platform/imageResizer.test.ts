import { Images } from "react-native-nitro-image";
import { nativeImageResizer } from "./imageResizer";

jest.mock("@dr.pogodin/react-native-fs", () => ({}));
jest.mock("react-native-nitro-image", () => ({ Images: { loadFromFileAsync: jest.fn() } }));

/** Encodes itself as the text "<width>x<height> <format>". */
function createImage(width, height) {
  return {
    width,
    height,
    resizeAsync: async (...size) => createImage(...size),
    toEncodedImageDataAsync: async format =>
      Uint8Array.from(Buffer.from(`${width}x${height} ${format}`))
  };
}

test.each([
  [1000, 1500, "jpeg", "200x300 jpg"],
  [100, 50, "png", "100x50 png"],
  [9000, 1, "png", "300x1 png"]
])("fits %ix%i into 300 pixels as %s", async (width, height, format, expectedImage) => {
  Images.loadFromFileAsync.mockResolvedValue(createImage(width, height));
  const bytes = await nativeImageResizer.resize("file:///a.img", { maxSize: 300, format });
  expect(Buffer.from(bytes).toString()).toBe(expectedImage);
});

test("rejects when the file at the decoded path is no image", async () => {
  Images.loadFromFileAsync.mockImplementation(path => Promise.reject(new Error(`Failed: ${path}`)));
  const result = nativeImageResizer.resize("file:///a%20b.img", { maxSize: 300, format: "png" });
  await expect(result).rejects.toThrow("Failed: /a b.img");
});
