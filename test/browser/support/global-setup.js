import { buildPreview } from "@fourways/dev/built-preview";
import { buildWeb } from "@fourways/dev/built-web";

export default async function buildPages() {
  await Promise.all([buildPreview(), buildWeb()]);
}
