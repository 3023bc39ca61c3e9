/** The contents of every file, by URI. */
export const files = new Map();

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///document' } };

export class File {
  parentDirectory = { create() {} };

  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get exists() {
    return files.has(this.uri);
  }

  async arrayBuffer() {
    return Uint8Array.from(files.get(this.uri)).buffer;
  }

  write(bytes) {
    files.set(this.uri, Buffer.from(bytes));
  }

  async move(destination) {
    destination.write(files.get(this.uri));
    this.delete();
  }

  delete() {
    files.delete(this.uri);
  }
}
