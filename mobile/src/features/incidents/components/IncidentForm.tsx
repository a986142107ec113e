import { incidentType, limits, type Incident } from '@folds/contract';
import { useController } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { ChoiceList } from '@/components/ChoiceList';
import { FieldsAtFault } from '@/components/FieldsAtFault';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { PhotoField } from '@/features/media/components/PhotoField';

import { useIncidentForm } from '../hooks/useIncidentForm';
import { incidentTypes, resolutionChoices } from '../wording';

const typeChoices = incidentType.options.map((value) => ({ value, ...incidentTypes[value] }));

const fieldNames = {
  type: 'whether it is lost or damaged',
  description: 'what happened',
  photoPaths: 'the photos',
  proposal: 'what you propose',
};

interface IncidentFormProps {
  loanId: string;
  onOpened: (incident: Incident) => void;
}

export function IncidentForm({ loanId, onOpened }: IncidentFormProps) {
  const { control, errors, progress, saving, save } = useIncidentForm(loanId, onOpened);
  const type = useController({ control, name: 'type' });
  const proposal = useController({ control, name: 'proposal' });

  const footer = (
    <>
      <FieldsAtFault errors={errors} names={fieldNames} />
      <Button label="Open incident" changes loading={saving} onPress={save} />
    </>
  );

  return (
    <Screen title="Open an incident" footer={footer}>
      <Text color="muted">These things happen. Only the two of you will see this.</Text>
      <Chips
        label="Is it lost or damaged?"
        options={typeChoices}
        value={type.field.value}
        onChange={type.field.onChange}
        error={type.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="description"
        label="What happened?"
        maxCharacters={limits.incidentText}
        multiline
      />
      <PhotoField
        control={control}
        name="photoPaths"
        label={`Photos (optional, up to ${limits.incidentPhotos})`}
        max={limits.incidentPhotos}
        progress={progress}
      />
      <ChoiceList
        label="What do you propose?"
        options={resolutionChoices}
        value={proposal.field.value}
        onChange={proposal.field.onChange}
        error={proposal.fieldState.error?.message}
      />
    </Screen>
  );
}
