export default function RecoveryScreen() {
  return null;
}
