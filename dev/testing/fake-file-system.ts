// The part of expo-file-system that the device adapters use, with its failures.

/** The content of each file by URI. */
const fileContents = new Map<string, string>();

const directoryUris = new Set(['file:///cache']);

class Directory {
  readonly uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }

  get exists(): boolean {
    return directoryUris.has(this.uri) || this.listFileUris().length > 0;
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`Directory exists: uri=${this.uri}`);
    directoryUris.add(this.uri);
  }

  delete(): void {
    if (!this.exists) throw new Error(`Directory does not exist: uri=${this.uri}`);
    this.listFileUris().forEach((uri) => fileContents.delete(uri));
    directoryUris.delete(this.uri);
  }

  private listFileUris(): string[] {
    return [...fileContents.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
}

class File {
  readonly uri: string;

  constructor(...parts: (string | Directory)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get exists(): boolean {
    return fileContents.has(this.uri);
  }

  create({ overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`File exists: uri=${this.uri}`);
    if (!directoryUris.has(this.uri.replace(/\/[^/]*$/, ''))) {
      throw new Error(`Parent directory does not exist: uri=${this.uri}`);
    }
    fileContents.set(this.uri, '');
  }

  write(text: string, { append = false } = {}): void {
    fileContents.set(this.uri, append ? this.readText() + text : text);
  }

  async move(destination: File): Promise<void> {
    destination.create();
    destination.write(this.readText());
    fileContents.delete(this.uri);
  }

  async base64(): Promise<string> {
    return btoa(this.readText());
  }

  private readText(): string {
    const text = fileContents.get(this.uri);
    if (text === undefined) throw new Error(`File does not exist: uri=${this.uri}`);
    return text;
  }
}

export const fakeFileSystem = { Directory, File, Paths: { cache: 'file:///cache' }, fileContents };
