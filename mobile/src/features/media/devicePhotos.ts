import { limits } from '@folds/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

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

/** Lets the person take or choose a photo. Resolves to a shrunk local copy, unless they cancel. */
export async function pickPhoto(origin: PhotoOrigin): Promise<string | undefined> {
  const { askPermission, launch, refusal } = origins[origin];
  if (!(await askPermission()).granted) throw new PickProblem(refusal, { fixedInSettings: true });

  const { assets } = await launch({ mediaTypes: 'images' });
  return assets?.[0] && shrink(assets[0].uri);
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
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: photoQuality });
  image.release();
  context.release();
  return saved.uri;
}

/** A picked photo as a part of a form. React Native streams the file that such an object names. */
export const formPart = (uri: string) =>
  ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob;
