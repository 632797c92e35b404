import { iterateContentBytes, type ShareSheet } from "@inkfern/core/platform";

/** The browser reads the blob after the click returns, and reports no completion. */
const URL_LIFETIME_MS = 60_000;

/** Each chunk becomes a blob at once, so the browser can move it out of the JavaScript heap. */
export async function downloadChunks(
  name: string,
  mimeType: string,
  chunks: AsyncIterable<Uint8Array>
): Promise<"shared"> {
  const parts: Blob[] = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
  const link = document.createElement("a");
  link.download = name;
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
  return "shared";
}

export const downloadShareSheet: ShareSheet = {
  shareFile: ({ name, content }, mimeType) =>
    downloadChunks(name, mimeType, iterateContentBytes(content))
};
