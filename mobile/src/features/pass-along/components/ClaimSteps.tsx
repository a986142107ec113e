import type { Item } from '@folds/contract';

import { Button } from '@/components/Button';

import { useClaim } from '../hooks/useClaim';

export function ClaimSteps({ item, onReceive }: { item: Item; onReceive: () => void }) {
  const { busy, claim, withdraw } = useClaim(item);
  const { actions } = item;
  return (
    <>
      {actions.includes('claims') && (
        <Button label="I’d like it" changes loading={busy} onPress={claim} />
      )}
      {actions.includes('confirm-handoff') && (
        <Button label="Confirm handoff" changes onPress={onReceive} />
      )}
      {actions.includes('withdraw-claim') && (
        <Button
          label="I no longer want it"
          variant="quiet"
          changes
          loading={busy}
          onPress={withdraw}
        />
      )}
    </>
  );
}
