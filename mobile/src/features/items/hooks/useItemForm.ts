import { api, itemInput, type Fold, type Item } from '@folds/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { usePhotoUpload } from '@/features/media/hooks/usePhotoUpload';
import { photoDraft } from '@/features/media/picking';
import { tray } from '@/features/notifications/tray';
import { useChange } from '@/hooks/useChange';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { showSuccess } from '@/stores/toasts';

import { askToUntick } from '../consequences';

import { useConfirmOnItem } from './useConfirmOnItem';

const itemForm = itemInput.extend({ photoPath: photoDraft });
type Values = z.output<typeof itemForm>;

const valuesOf = (item?: Item) => ({
  photoPath: item?.photoPath ?? '',
  name: item?.name ?? '',
  careNote: item?.careNote ?? '',
  foldIds: item?.foldIds ?? [],
});

/** Edits `item`, or without one lists a new item. Saving leaves the screen. */
export function useItemForm(folds: Fold[], item?: Item) {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(itemForm),
    // A fresher item fills the fields that have not been touched.
    values: valuesOf(item),
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const photos = usePhotoUpload();
  const { confirmOnItem, checking } = useConfirmOnItem();
  const create = useChange(api.createItem, { updates: api.getItem, form });
  const update = useChange(api.updateItem, { updates: api.getItem, form });

  function onSuccess({ name }: Item) {
    showSuccess(item ? 'Changes saved.' : `${name} is listed.`);
    leave(() => navigation.goBack());
    // A listed item can be asked for, so the reason for notifications is plain.
    if (!item) void tray.offer();
  }

  function send(values: Values) {
    if (!item) return create.mutate({ body: values }, { onSuccess });
    // Only what was changed here, so that an edit made on another device is not undone.
    const changed = Object.entries(values).filter(([name]) => name in dirtyFields);
    const request = { params: { id: item.id }, body: Object.fromEntries(changed) };
    const proceed = () => update.mutate(request, { onSuccess });
    if (!dirtyFields.foldIds) return proceed();
    // Asked last, after any upload, so that no request slips in unannounced meanwhile.
    confirmOnItem(item.id, (fresh) => askToUntick(fresh, values.foldIds), proceed);
  }

  const save = form.handleSubmit((values) => {
    // A Fold that was left while the form was open has no checkbox to untick.
    const stillMine = (id: string) =>
      folds.some((fold) => fold.id === id) || item?.foldIds.includes(id);
    photos.submit({ ...values, foldIds: values.foldIds.filter(stillMine) }, send);
  });

  return {
    form,
    progress: photos.progress,
    saving: photos.isPending || checking || create.isPending || update.isPending,
    save: () => save(),
  };
}

export type ItemDraft = ReturnType<typeof useItemForm>;
