export function createFakeCloudServices() {
  return { cloud: { isAvailable: false } };
}
