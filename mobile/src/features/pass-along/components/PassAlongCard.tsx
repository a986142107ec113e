import type { Item } from '@folds/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSeen } from '@/features/notifications/hooks/useSeen';
import { showSuccess } from '@/stores/toasts';

import { standingForMember, standingForOwner } from '../standing';

import { ClaimSteps } from './ClaimSteps';
import { OfferSteps } from './OfferSteps';
import { ReceiveForm } from './ReceiveForm';

/** Where an offer stands and what to do next, for its owner and for the Fold that it is in. */
export function PassAlongCard({ item }: { item: Item }) {
  const [receiving, setReceiving] = useState(false);
  const offer = item.passAlong;
  const mine = item.actions.includes('end-pass-along');
  const standing = offer && (mine ? standingForOwner : standingForMember)(item, offer);
  useSeen('itemId', item.id, offer);

  function onReceived() {
    setReceiving(false);
    showSuccess(`${item.name} is yours now.`);
  }

  return (
    <>
      {standing && (
        <Card className="gap-3">
          <View className="flex-row items-center gap-3" aria-live="polite">
            <IconSquare icon="gift-outline" />
            <View className="flex-1">
              <Text variant="heading" level={2}>
                {standing.title}
              </Text>
              <Text variant="detail">{standing.message}</Text>
            </View>
          </View>
          {mine ? (
            <OfferSteps item={item} offer={offer} />
          ) : (
            <ClaimSteps item={item} onReceive={() => setReceiving(true)} />
          )}
        </Card>
      )}
      <Sheet title="Make it yours" open={receiving} onClose={() => setReceiving(false)}>
        <ReceiveForm item={item} onReceived={onReceived} />
      </Sheet>
    </>
  );
}
