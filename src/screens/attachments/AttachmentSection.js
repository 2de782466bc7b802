export default function AttachmentSection() {
  return null;
}
