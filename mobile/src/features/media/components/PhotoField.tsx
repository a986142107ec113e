import { clsx } from 'clsx';
import { useController, type FieldValues } from 'react-hook-form';
import { Linking, View } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import type { FormBinding } from '@/components/FormTextField';
import { Icon } from '@/components/Icon';

import { usePhotoPick } from '../hooks/usePhotoPick';

import { PhotoPreview, photoShapes } from './PhotoPreview';
import { UploadProgress } from './UploadProgress';

const origins = [
  { origin: 'camera', label: 'Take photo', icon: 'camera-outline' },
  { origin: 'library', label: 'Choose photo', icon: 'images-outline' },
] as const;

interface PhotoFieldProps {
  label: string;
  hint?: string;
  /** Shows the photo as an avatar. */
  round?: boolean;
  /** Lets the one photo be taken away again, which sets the value to null. */
  optional?: boolean;
  /** Makes the value a list of up to this many photos. */
  max?: number;
  /** From `usePhotoUpload`. */
  progress?: number;
}

/** A form's photo, or photos, from the camera or the library. Its schema is `photoDraft`. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  round,
  optional,
  max,
  progress,
}: FormBinding<Values, Output> & PhotoFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const photos = [(field.value as string | string[] | null) || []].flat();
  const { pick, picking, problem } = usePhotoPick((uri) =>
    field.onChange(max ? [...photos, uri] : uri)
  );
  const remove = (photo: string) =>
    field.onChange(max ? photos.filter((other) => other !== photo) : null);
  const shape = max ? 'tile' : round ? 'round' : 'wide';
  const uploading = progress !== undefined;

  return (
    <Field label={label} hint={hint} error={problem?.message ?? fieldState.error?.message}>
      <View className="gap-3">
        {photos.length > 0 && (
          <View
            className={clsx(
              'flex-row flex-wrap gap-y-3',
              max ? 'justify-between' : 'justify-center'
            )}>
            {photos.map((photo, index) => (
              <PhotoPreview
                key={photo}
                path={photo}
                shape={shape}
                label={max ? `Photo ${index + 1}` : 'Photo'}
                onRemove={(max || optional) && !uploading ? () => remove(photo) : undefined}
              />
            ))}
          </View>
        )}
        {photos.length === 0 && !max && (
          <View
            className={clsx(
              'items-center justify-center self-center border border-dashed bg-card',
              fieldState.error ? 'border-danger' : 'border-edge',
              round ? photoShapes.round.frame : 'h-32 w-full',
              photoShapes[shape].corners
            )}>
            <Icon name={round ? 'person-outline' : 'image-outline'} size={44} color="edge" />
          </View>
        )}
        {uploading && <UploadProgress progress={progress} />}
        {!uploading && photos.length !== max && (
          <View className="flex-row gap-3">
            {origins.map(({ origin, ...look }) => (
              <Button
                key={origin}
                {...look}
                variant="secondary"
                size="small"
                className="flex-1"
                loading={picking === origin}
                onPress={() => pick(origin)}
              />
            ))}
          </View>
        )}
        {problem?.remedy.fixedInSettings && (
          <Button label="Open Settings" variant="quiet" onPress={() => Linking.openSettings()} />
        )}
      </View>
    </Field>
  );
}
