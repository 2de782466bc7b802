export default function RecordHistory() {
  return null;
}
