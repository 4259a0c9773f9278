// An in-memory expo-file-system, for the native adapters' own tests.

export const files = new Map<string, Uint8Array>();
export const Paths = {
  document: 'file:///documents',
  cache: 'file:///cache',
  availableDiskSpace: Infinity,
};
export const UploadType = { MULTIPART: 1 };
export const upload = jest.fn();

export function resetFileSystem() {
  files.clear();
  Paths.availableDiskSpace = Infinity;
}

class Entry {
  uri: string;
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
  delete() {
    for (const file of this.list()) file.delete();
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri).length;
  }
  async bytes() {
    return files.get(this.uri);
  }
  create() {
    files.set(this.uri, new Uint8Array());
  }
  /** As on Android, a full disk silently keeps the part that fitted. */
  write(bytes) {
    files.set(this.uri, bytes.slice(0, Paths.availableDiskSpace));
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
  moveSync(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    files.set(destination.uri, files.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
  upload(url, options) {
    return upload(url, options, files.get(this.uri));
  }
}
