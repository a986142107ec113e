import type { Item } from '@folds/contract';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';

import { useOffer } from '../hooks/useOffer';
import { chosenIn, type Offer } from '../standing';

export function OfferSteps({ item, offer }: { item: Item; offer: Offer }) {
  const { busy, choose, handOver, end } = useOffer(item);
  const heir = chosenIn(offer);
  return (
    <>
      {item.actions.includes('choose') && (
        <View className="-mx-4">
          {offer.claims.map(({ claimant, chosen }) => (
            <Row
              key={claimant.id}
              leading={<Avatar name={claimant.displayName} path={claimant.avatarPath} />}
              title={claimant.displayName}
              trailing={
                chosen ? (
                  <Pill label="Chosen" tone="success" icon="checkmark" />
                ) : (
                  <Button
                    label="Choose"
                    aria-label={`Choose ${claimant.displayName}`}
                    variant="secondary"
                    size="small"
                    changes
                    disabled={busy}
                    onPress={() => choose(claimant)}
                  />
                )
              }
            />
          ))}
        </View>
      )}
      {heir && item.actions.includes('confirm-handoff') && (
        <Button label="Confirm handoff" changes loading={busy} onPress={() => handOver(heir)} />
      )}
      <Button label="Withdraw the offer" variant="quiet" changes disabled={busy} onPress={end} />
    </>
  );
}
