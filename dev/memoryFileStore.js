// An in-memory stand-in for the documents directory.

/** Creates the file store; `bytesByPath` exposes its contents to tests. */
export function createMemoryFileStore() {
  const bytesByPath = new Map();
  return {
    bytesByPath,
    hasFile: async (path) => bytesByPath.has(path),
    async readBytes(path) {
      if (!bytesByPath.has(path)) throw new Error(`No file at path ${path}`);
      return bytesByPath.get(path);
    },
    async writeBytes(path, bytes) {
      bytesByPath.set(path, bytes);
    },
    async deleteFile(path) {
      bytesByPath.delete(path);
    },
    listFiles: async (directory) =>
      [...bytesByPath.keys()].filter((path) => path.startsWith(`${directory}/`)),
    getUri: async (path) => `file:///documents/${path}`,
  };
}
