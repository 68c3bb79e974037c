/** The phone's files, by URI, and when each was written. */
export const files = new Map();
export const writtenAtMs = new Map();

/** Stands for Android's Java heap, which every piece passes through. */
const LARGEST_PIECE = 2 ** 20;

function checkPiece(length) {
  if (length > LARGEST_PIECE) throw new Error("OutOfMemoryError");
}

const join = (parts) => parts.map((part) => part.uri ?? part).join("/");

class FileHandle {
  offset = 0;

  constructor(uri) {
    this.uri = uri;
  }
  readBytes(length) {
    checkPiece(length);
    const bytes = Buffer.from(files.get(this.uri));
    return bytes.subarray(this.offset, (this.offset += length));
  }
  writeBytes(bytes) {
    checkPiece(bytes.length);
    files.set(this.uri, Buffer.concat([files.get(this.uri), bytes]));
  }
  close() {}
}

class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return files.has(this.uri);
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
  get size() {
    return Buffer.byteLength(files.get(this.uri) ?? "");
  }
  get lastModified() {
    return writtenAtMs.get(this.uri) ?? 0;
  }
  create() {
    files.set(this.uri, Buffer.alloc(0));
    writtenAtMs.set(this.uri, Date.now());
  }
  open() {
    if (!files.has(this.uri)) throw new Error("No such file");
    return new FileHandle(this.uri);
  }
  async move(to) {
    if (files.has(to.uri)) throw new Error("Destination already exists");
    files.set(to.uri, files.get(this.uri));
    this.delete();
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error("No such file");
  }
}

class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export { Directory, File, FileHandle };
export const FileMode = { ReadOnly: "r", WriteOnly: "w" };
export const Paths = {
  document: "file:///documents",
  cache: new Directory("file:///cache"),
};
