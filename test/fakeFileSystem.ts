/** The phone's files, by URI. */
export const files = new Map();

const join = (parts) => parts.map((part) => part.uri ?? part).join("/");

class File {
  lastModified = 0;

  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
  get size() {
    return Buffer.byteLength(files.get(this.uri));
  }
  async text() {
    if (!files.has(this.uri)) throw new Error("No such file");
    return files.get(this.uri);
  }
  write(text) {
    files.set(this.uri, text);
  }
  async move(to) {
    if (files.has(to.uri)) throw new Error("Destination already exists");
    files.set(to.uri, await this.text());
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

export { Directory, File };
export const Paths = { document: "file:///documents", cache: "file:///cache" };
