/** Holds sealed files by media id. It never sees plaintext, and a stored file never changes. */
export interface MediaStore {
  /** Resolves only when the file would survive a power failure. */
  writeFile: (mediaId: string, content: Uint8Array) => Promise<void>;
  /** Resolves to null when the store is reachable and has no such file. */
  readFile: (mediaId: string) => Promise<Buffer | null>;
  /** Deleting a missing file succeeds, provided that the store is reachable. */
  deleteFile: (mediaId: string) => Promise<void>;
  /** Rejects when the store cannot take files now. */
  checkReadiness: () => Promise<void>;
}
