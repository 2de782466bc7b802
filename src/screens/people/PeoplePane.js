export default function PeoplePane() {
  return null;
}
