import { api, incidentInput, type Incident } from '@folds/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { usePhotoUpload } from '@/features/media/hooks/usePhotoUpload';
import { photoDraft } from '@/features/media/picking';
import { useChange } from '@/hooks/useChange';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

const incidentForm = incidentInput.extend({ photoPaths: photoDraft.array() });

export function useIncidentForm(loanId: string, onOpened: (incident: Incident) => void) {
  const form = useForm({
    resolver: zodResolver(incidentForm),
    defaultValues: { description: '', photoPaths: [] },
  });
  const { description, photoPaths } = form.formState.dirtyFields;
  const leave = useLeaveGuard(Boolean(description || photoPaths));
  const photos = usePhotoUpload();
  const open = useChange(api.openIncident, { updates: api.getIncident, form });

  const save = form.handleSubmit((values) =>
    photos.submit(values, (body) =>
      open.mutate(
        { params: { id: loanId }, body },
        { onSuccess: (incident) => leave(() => onOpened(incident)) }
      )
    )
  );

  return {
    control: form.control,
    errors: form.formState.errors,
    progress: photos.progress,
    saving: photos.isPending || open.isPending,
    save: () => save(),
  };
}
