export default function tearDownPreview(): void {
  globalThis.preview.stop();
}
