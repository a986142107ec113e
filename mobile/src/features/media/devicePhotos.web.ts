import { limits } from '@folds/contract';

import { PickProblem, photoQuality, type PhotoOrigin } from './picking';

const picked = new Map<string, Blob>();

export async function forgetPhotos(): Promise<void> {
  for (const uri of picked.keys()) URL.revokeObjectURL(uri);
  picked.clear();
}

// A page keeps no photo, and nothing of a pick, through a reload.
export const forgetShownPhotos = async () => {};
export const findInterruptedPick = async () => null;
export const resumePick = () => undefined;

export async function pickPhoto(origin: PhotoOrigin): Promise<string | undefined> {
  const file = await chooseFile(origin);
  if (!file) return undefined;
  const photo = await createImageBitmap(file).then(shrink, () => asItIs(file));
  const uri = URL.createObjectURL(photo);
  picked.set(uri, photo);
  return uri;
}

/** expo-image-picker throws on a file whose type the browser does not know, as with most HEICs. */
function chooseFile(origin: PhotoOrigin): Promise<File | undefined> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*,.heic,.heif', hidden: true });
  if (origin === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.click();
  });
}

function shrink(image: ImageBitmap): Promise<Blob> {
  const scale = Math.min(1, limits.photoEdge / Math.max(image.width, image.height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(image.width), scaled(image.height));
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: photoQuality });
}

/** Few browsers decode HEIC, but the server does. */
async function asItIs(file: File): Promise<Blob> {
  if (!/^ftyp(he|mif1|msf1|avif)/.test(await file.slice(4, 12).text())) {
    throw new PickProblem('That file isn’t a photo. Choose a JPEG, PNG, WebP or HEIC.');
  }
  if (file.size > limits.photoBytes) {
    throw new PickProblem(`That photo is over ${limits.photoBytes / 2 ** 20} MB. Choose another.`);
  }
  return file;
}

/** Only a photo that the browser could not decode is still the file that was picked. */
export const hasPreview = (uri: string) => !(picked.get(uri) instanceof File);

export const formPart = (uri: string) => picked.get(uri) as Blob;
