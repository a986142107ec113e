import type { Loan } from '@folds/contract';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Photo } from '@/components/Photo';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';

import type { Standing } from '../standing';
import { partnerIn, statusOf } from '../status';
import { latestNote } from '../timeline';

import { Quote } from './Quote';

interface StandingCardProps extends PropsWithChildren {
  loan: Loan;
  standing: Standing;
}

/** Whose turn it is and where things stand. Its children are what to tap. */
export function StandingCard({ loan, standing, children }: StandingCardProps) {
  const { turn, sentence, hint } = standing;
  const them = partnerIn(loan).displayName;
  const note = latestNote(loan);
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Photo path={loan.itemPhotoPath} size="thumb" className="h-14 w-14 rounded-control" />
        <View className="flex-1 gap-1">
          {turn && (
            <Text variant="strong" color={turn === 'mine' ? 'brand' : 'muted'}>
              {turn === 'mine' ? 'Your turn' : `Waiting for ${them}`}
            </Text>
          )}
          <Pill {...statusOf(loan)} />
        </View>
      </View>
      <View className="gap-1" aria-live="polite">
        <Text variant="title" level={2}>
          {sentence}
        </Text>
        {hint && <Text color="muted">{hint}</Text>}
      </View>
      {note && <Quote text={note} by={them} />}
      {children}
    </Card>
  );
}
