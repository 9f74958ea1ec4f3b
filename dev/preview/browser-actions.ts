/** What a phone hands to its browser or its file manager, and a browser can do itself. */
import { recordDeviceEvent } from './device';

export async function openLink(url: string): Promise<void> {
  await recordDeviceEvent('openLink', { url });
  if (url.startsWith('http')) window.open(url, '_blank', 'noopener');
}

export async function saveJsonFile(fileName: string, content: string): Promise<boolean> {
  const link = document.createElement('a');
  link.href = `data:application/json,${encodeURIComponent(content)}`;
  link.download = fileName;
  link.click();
  return true;
}
