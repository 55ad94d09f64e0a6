export interface TextFile {
  /** With its extension and without a directory. */
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  /** Known before the content is read, so that an oversized file is refused. */
  sizeBytes: number;
  /** Decodes the content as UTF-8. */
  readText(): Promise<string>;
}

/** Dismissing the share sheet or the picker is not an error. */
export interface Files {
  shareFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}
