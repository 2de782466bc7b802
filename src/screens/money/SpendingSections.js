export default function SpendingSections() {
  return null;
}
