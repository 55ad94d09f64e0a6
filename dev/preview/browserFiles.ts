import type {Files, TextFile} from '../../src/services/Files';
import type {ImagePicker} from '../../src/services/ImagePicker';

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

export const browserImagePicker: ImagePicker = {
  async pick() {
    const file = await chooseFile('image/*');
    return file && {uri: URL.createObjectURL(file), sizeBytes: file.size, file};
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
