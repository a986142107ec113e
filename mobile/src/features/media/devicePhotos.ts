import { limits } from '@folds/contract';
import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { navigationRef } from '@/services/routes';
import { secret } from '@/services/secrets';

import { PickProblem, photoQuality, type PhotoOrigin } from './picking';

const origins = {
  camera: {
    askPermission: () => ImagePicker.requestCameraPermissionsAsync(),
    launch: (options: ImagePicker.ImagePickerOptions) => ImagePicker.launchCameraAsync(options),
    refusal: 'Folds may not use the camera. To allow it, open Settings and turn on Camera.',
  },
  library: {
    askPermission: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    launch: (options: ImagePicker.ImagePickerOptions) =>
      ImagePicker.launchImageLibraryAsync(options),
    refusal: 'Folds may not see your photos. To allow it, open Settings and turn on Photos.',
  },
};

/** The screen that is waiting for the camera. Stored, because Android may close the app meanwhile. */
const waitingScreen = secret<{ name: string; params?: object }>('folds.picking');
let interrupted: string | undefined;

/** Lets the person take or choose a photo. Resolves to a shrunk local copy, unless they cancel. */
export async function pickPhoto(origin: PhotoOrigin): Promise<string | undefined> {
  const { askPermission, launch, refusal } = origins[origin];
  if (!(await askPermission()).granted) throw new PickProblem(refusal, { fixedInSettings: true });

  const { name = '', params } = navigationRef.getCurrentRoute() ?? {};
  await waitingScreen.write({ name, params });
  const { assets } = await launch({ mediaTypes: 'images' });
  await waitingScreen.erase();
  return assets?.[0] && shrink(assets[0].uri);
}

/** If a photo arrived after Android had closed the app, resolves to the screen that wanted it. */
export async function findInterruptedPick(): Promise<{ name: string; params?: object } | null> {
  const screen = await waitingScreen.read();
  if (!screen) return null;
  await waitingScreen.erase();
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  interrupted = result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
  return interrupted ? screen : null;
}

/** Hands over, once, the photo that `findInterruptedPick` found. */
export function resumePick(): Promise<string> | undefined {
  const uri = interrupted;
  interrupted = undefined;
  return uri ? shrink(uri) : undefined;
}

/** Empties the image cache, from which no single photo can be removed. */
export async function forgetShownPhotos(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Removes every photo that the app has shown or picked. The picker's copies hold locations. */
export async function forgetPhotos(): Promise<void> {
  interrupted = undefined;
  await forgetShownPhotos();
  for (const name of ['ImagePicker', 'ImageManipulator']) {
    const copies = new Directory(Paths.cache, name);
    if (copies.exists) copies.delete();
  }
}

async function shrink(uri: string): Promise<string> {
  // The picker's own width and height can be those from before the photo was turned upright.
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > limits.photoEdge) {
    const longerSide = image.width > image.height ? 'width' : 'height';
    image.release();
    image = await context.resize({ [longerSide]: limits.photoEdge }).renderAsync();
  }
  // Android's JPEG turns a cut-out's clear background black. The server makes a WebP's white.
  const mayTurnBlack = Platform.OS === 'android' && /\.(png|gif|webp)$/.test(uri);
  const format = mayTurnBlack ? SaveFormat.WEBP : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: photoQuality });
  image.release();
  context.release();
  return saved.uri;
}

/** A phone can show every photo that it can pick. */
export const hasPreview: (uri: string) => boolean = () => true;

/** A picked photo as a part of a form. React Native streams the file that such an object names. */
export const formPart = (uri: string) =>
  ({ uri, name: 'photo', type: 'application/octet-stream' }) as unknown as Blob;
