import { clsx } from 'clsx';
import { useController, type FieldValues } from 'react-hook-form';
import { Linking, View } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import type { FormBinding } from '@/components/FormTextField';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';

import { hasPreview } from '../devicePhotos';
import { usePhotoPick } from '../hooks/usePhotoPick';

import { PhotoPreview, photoShapes } from './PhotoPreview';
import { PhotoSources } from './PhotoSources';
import { UploadProgress } from './UploadProgress';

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
        {photos.some((photo) => max || optional || hasPreview(photo)) && (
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
        {photos.length === 0 && round && (
          <View
            className={clsx(
              'items-center justify-center self-center border border-dashed border-edge bg-card',
              photoShapes.round.frame,
              photoShapes.round.corners
            )}>
            <Icon name="person-outline" size={44} color="edge" />
          </View>
        )}
        {!photos.every(hasPreview) && (
          <Notice tone="success" message="Photo added. This browser can show it once it’s saved." />
        )}
        {uploading && <UploadProgress progress={progress} />}
        {!uploading && photos.length !== max && (
          <PhotoSources
            large={shape === 'wide' && photos.length === 0}
            invalid={fieldState.invalid}
            picking={picking}
            onPick={pick}
          />
        )}
        {problem?.remedy.fixedInSettings && (
          <Button label="Open Settings" variant="quiet" onPress={() => Linking.openSettings()} />
        )}
      </View>
    </Field>
  );
}
