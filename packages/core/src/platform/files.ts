/** Content-addressed image storage: a `fileId` is the lowercase hex SHA-256 of the bytes. */
export interface FileStore {
  add(bytes: Uint8Array): Promise<string>;
  read(fileId: string): Promise<Uint8Array | undefined>;
  /** A URI for `Image`, valid until the app exits or the file is removed. */
  getUri(fileId: string): Promise<string | undefined>;
  remove(fileId: string): Promise<void>;
  clear(): Promise<void>;
}

export interface ResizeOptions {
  /** The longer side's upper bound in pixels. Images are never enlarged. */
  maxSize: number;
  format: "png" | "jpeg";
}

export interface ImageResizer {
  /** `uri` comes from `FileStore.getUri`. Rejects when the image cannot be decoded. */
  resize(uri: string, options: ResizeOptions): Promise<Uint8Array>;
}

/** A read-only handle. The source file is never written. */
export interface PickedFile {
  name: string;
  /** In bytes; known before the file is read. */
  size: number;
  readBytes(): Promise<Uint8Array>;
  /** Reads `length` bytes from `offset`, or fewer at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to an empty array when the user cancels. "image" picks a single file. */
  pickFiles(content: "library" | "image"): Promise<PickedFile[]>;
  /** Reports files dropped on the window. Returns the unsubscribe function. */
  subscribeToDrops(listener: (files: PickedFile[]) => void): () => void;
}

/** Bytes, or text in parts, so that a long chat is never in memory as a whole. */
export type FileContent = Uint8Array | string | AsyncIterable<string>;

export interface OutgoingFile {
  /** A safe file name; in an archive, a relative path with `/` separators. */
  name: string;
  content: FileContent;
}

export interface ShareSheet {
  /** Opens the share sheet, or downloads in a browser. Cancellation is not an error. */
  shareFile(file: OutgoingFile, mimeType: string): Promise<"shared" | "cancelled">;
}

export interface ZipArchiver {
  /** Writes `files` to a zip one at a time, then offers it like `ShareSheet.shareFile`. */
  shareArchive(name: string, files: AsyncIterable<OutgoingFile>): Promise<"shared" | "cancelled">;
}
