import type { FilePicker, PickedFile } from "@inkfern/core/platform";

const ACCEPTED_TYPES = {
  // Mobile browsers know no type for .jsonl, and enable such files only for the generic type.
  library: ".png,.json,.jsonl,.zip,application/octet-stream",
  image: "image/png,image/jpeg,image/webp,image/gif"
};

async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    readBytes: () => readBlobBytes(file),
    readRange: (offset, length) => readBlobBytes(file.slice(offset, offset + length))
  };
}

export const browserFilePicker: FilePicker = {
  pickFiles(content) {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = ACCEPTED_TYPES[content];
    input.multiple = content === "library";
    input.hidden = true;
    // Safari sends no events to a detached input.
    document.body.append(input);
    return new Promise(resolve => {
      function resolveSelection(): void {
        input.remove();
        resolve(Array.from(input.files ?? [], toPickedFile));
      }
      input.addEventListener("change", resolveSelection);
      input.addEventListener("cancel", resolveSelection);
      input.click();
    });
  },

  subscribeToDrops(listener) {
    function handleDragEvent(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes("Files")) return;
      event.preventDefault();
      if (event.type === "drop") listener(Array.from(event.dataTransfer.files, toPickedFile));
    }
    const controller = new AbortController();
    window.addEventListener("dragover", handleDragEvent, { signal: controller.signal });
    window.addEventListener("drop", handleDragEvent, { signal: controller.signal });
    return () => controller.abort();
  }
};
