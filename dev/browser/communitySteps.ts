import {drawDemoPhoto} from '../demo/drawDemoPhoto';
import type {Phone} from './Phone';

/** Picks the demo photo on the New post screen. */
export async function addPhoto(phone: Phone): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Add a photo');
  await (
    await chooser
  ).setFiles({
    name: 'hills.png',
    mimeType: 'image/png',
    buffer: drawDemoPhoto(),
  });
  await phone.getControl('Remove photo').waitFor();
}
