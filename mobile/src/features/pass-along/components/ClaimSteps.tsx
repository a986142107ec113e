import type { Item } from '@folds/contract';

import { Button } from '@/components/Button';
import { useSettled } from '@/hooks/useSettled';

import { useClaim } from '../hooks/useClaim';

export function ClaimSteps({ item, onReceive }: { item: Item; onReceive: () => void }) {
  const { busy, claim, withdraw } = useClaim(item);
  const { actions } = item;
  const settled = useSettled(actions.join());
  return (
    <>
      {actions.includes('claims') && (
        <Button label="I’d like it" changes disabled={!settled} loading={busy} onPress={claim} />
      )}
      {actions.includes('confirm-handoff') && (
        <Button label="Confirm handoff" changes onPress={onReceive} />
      )}
      {actions.includes('withdraw-claim') && (
        <Button
          label="I no longer want it"
          variant="quiet"
          changes
          disabled={!settled}
          loading={busy}
          onPress={withdraw}
        />
      )}
    </>
  );
}
