export interface TextFile {
  fileName: string;
  content: string;
  mimeType: string;
  /** The Uniform Type Identifier for iOS. */
  uti: string;
}

export interface PickedFile {
  fileName: string;
  byteCount: number;
  readText: () => Promise<string>;
}

/** Passes files to and from other apps. */
export interface FileExchange {
  /** Writes `file` to the cache directory and returns its `file:` URI. */
  writeCacheFile: (file: TextFile) => string;
  /** Opens the share sheet. A call while the sheet is open does nothing. */
  shareFile: (file: TextFile) => Promise<void>;
  /** Resolves to undefined if the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
}
