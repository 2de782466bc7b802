// A MediaStore key is `<workspace id>/<remote key>`. An attachment's `remote_key` is
// `<uploader's user id>_<attachment id>`.

/** Returns the MediaStore key of `remoteKey` in `workspaceId`. */
export function buildMediaKey(workspaceId, remoteKey) {
  return `${workspaceId}/${encodeURIComponent(remoteKey)}`;
}

/** Returns the `{ workspaceId, remoteKey, uploaderId }` of a MediaStore key. */
export function parseMediaKey(key) {
  const [workspaceId, remoteKey] = key.split('/').map(decodeURIComponent);
  return { workspaceId, remoteKey, uploaderId: remoteKey.slice(0, remoteKey.lastIndexOf('_')) };
}
