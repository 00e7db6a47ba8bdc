/** Replaces every Lucide icon in Jest. An icon is decoration, and its SVG is slow to render. */
export default function IconStub(): null {
  return null;
}
