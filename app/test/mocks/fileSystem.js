/** The text of each file, by its address. */
const files = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

class Directory extends Entry {
  get inside() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.inside.length > 0;
  }
  delete() {
    for (const uri of this.inside) files.delete(uri);
  }
}

class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write('');
  }
  write(text) {
    files.set(this.uri, text);
  }
  textSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return files.get(this.uri);
  }
  async text() {
    return this.textSync();
  }
  async move(destination, options) {
    const text = this.textSync();
    destination.create(options);
    destination.write(text);
    this.delete();
    this.uri = destination.uri;
  }
  delete() {
    files.delete(this.uri);
  }
}

module.exports = {
  files,
  Directory,
  File,
  Paths: { document: new Directory('file:///document'), cache: new Directory('file:///cache') },
};
