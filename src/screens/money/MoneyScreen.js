export default function MoneyScreen() {
  return null;
}
