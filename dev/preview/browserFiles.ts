import type {Files, TextFile} from '../../src/services/Files';
import {
  THUMBNAIL_EDGE_PIXELS,
  type ImagePicker,
} from '../../src/services/ImagePicker';

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function downloadFile({name, mimeType, text}: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
}

async function createThumbnail(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = THUMBNAIL_EDGE_PIXELS / Math.max(image.width, image.height);
  const size = {width: image.width * scale, height: image.height * scale};
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
  return canvas.toDataURL('image/jpeg');
}

export const browserImagePicker: ImagePicker = {
  async pick() {
    const file = await chooseFile('image/*');
    return file && {uri: URL.createObjectURL(file), sizeBytes: file.size, file};
  },
  async pickThumbnail() {
    const file = await chooseFile('image/*');
    return file && createThumbnail(file);
  },
};

/** A download stands in for the share sheet. */
export const browserFiles: Files = {
  shareFile: downloadFile,
  shareText: text =>
    downloadFile({name: 'shared.txt', mimeType: 'text/plain', text}),
  async pick() {
    const file = await chooseFile('');
    return (
      file && {
        name: file.name,
        sizeBytes: file.size,
        readText: () => file.text(),
      }
    );
  },
};
