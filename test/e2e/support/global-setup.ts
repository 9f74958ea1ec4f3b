import { type Preview, startPreview } from '../../../dev/harness/preview';

declare global {
  var preview: Preview;
}

export default async function setUpPreview(): Promise<void> {
  globalThis.preview = await startPreview();
  process.env.PREVIEW_URL = globalThis.preview.url;
}
