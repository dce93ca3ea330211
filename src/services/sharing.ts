export interface SharedFile {
  name: string;
  mimeType: string;
  contents: string;
  encoding: 'utf8' | 'base64';
}

/** The share sheet. Cancelling resolves like sharing; only a failure rejects. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFiles(files: SharedFile[]): Promise<void>;
  /** Removes the copies that were written for the share sheet. */
  clearFiles(): Promise<void>;
}
