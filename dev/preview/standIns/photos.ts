import type { Photos } from '../../../src/services/device.service';
import { readBlob, saveAsDownload } from './files';
import { permissions } from './simulatedDevice';

function chooseImageFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const photos: Photos = {
  async pickPhoto(source) {
    const permission = await permissions.checkCamera();
    if (source === 'camera' && permission !== 'granted') {
      return { status: permission };
    }
    const file = await chooseImageFile();
    return file
      ? { status: 'picked', uri: URL.createObjectURL(file) }
      : { status: 'cancelled' };
  },

  async resizePhoto(uri, { maxSide, quality }) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: quality / 100,
    });
    return { uri: URL.createObjectURL(jpeg), byteCount: jpeg.size };
  },

  async saveToLibrary(pngBase64) {
    saveAsDownload(`data:image/png;base64,${pngBase64}`, 'oskastund.png');
    return 'saved';
  },

  prefetchImages(uris) {
    for (const uri of uris) {
      new Image().src = uri;
    }
  },
};
