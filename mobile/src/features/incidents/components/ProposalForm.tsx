import type { Incident, Resolution } from '@folds/contract';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ChoiceList } from '@/components/ChoiceList';

import { useResolving } from '../hooks/useResolving';
import { resolutionChoices } from '../wording';

interface ProposalFormProps {
  incident: Incident;
  onProposed: () => void;
}

export function ProposalForm({ incident, onProposed }: ProposalFormProps) {
  const [choice, setChoice] = useState<Resolution>();
  const { busy, propose } = useResolving(incident);
  return (
    <>
      <ChoiceList
        label="What do you propose?"
        hint="You will both need to accept the new proposal."
        options={resolutionChoices}
        value={choice}
        onChange={setChoice}
      />
      <Button
        label="Send proposal"
        changes
        disabled={!choice}
        loading={busy}
        onPress={() => choice && propose(choice, onProposed)}
      />
    </>
  );
}
