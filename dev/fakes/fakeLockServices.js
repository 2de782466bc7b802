export function createFakeLockServices() {
  return {};
}
