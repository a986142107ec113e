import type { Home } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { ShortcutTile } from '@/components/ShortcutTile';
import { TileRow } from '@/components/TileRow';
import { FoldRow } from '@/features/folds/components/FoldRow';

import { ActionStrip } from './ActionStrip';
import { LoanCounts } from './LoanCounts';

export function Overview({ home, onCreate }: { home: Home; onCreate: () => void }) {
  const { folds, counts, actionNeeded } = home;
  const navigation = useNavigation();
  const join = () => navigation.navigate('Join');
  // Loans outlive Folds, so someone who is in none may still have some.
  const isUnderWay = folds.length + counts.lentOut + counts.borrowed + counts.waiting > 0;

  return (
    <>
      {isUnderWay && <LoanCounts {...counts} />}
      <ActionStrip actions={actionNeeded} />
      {isUnderWay && (
        <TileRow>
          <ShortcutTile
            icon="camera-outline"
            label="Add item"
            onPress={() => navigation.navigate('NewItem')}
          />
          <ShortcutTile
            icon="briefcase-outline"
            tone="info"
            label="Trips"
            onPress={() => navigation.navigate('Trips')}
          />
          <ShortcutTile icon="key-outline" tone="success" label="Join a Fold" onPress={join} />
        </TileRow>
      )}
      {folds.length > 0 ? (
        <Section
          title="Your Folds"
          action={{ label: 'New Fold', icon: 'add', changes: true, onPress: onCreate }}>
          <RowGroup>
            {folds.map((fold) => (
              <FoldRow key={fold.id} fold={fold} />
            ))}
          </RowGroup>
        </Section>
      ) : (
        <EmptyState
          icon="people-outline"
          title="Lend to people you trust"
          message="Create your first Fold or join one with an invite code.">
          <Button label="Create a Fold" icon="add" changes onPress={onCreate} />
          <Button label="Join a Fold" icon="key-outline" variant="secondary" onPress={join} />
        </EmptyState>
      )}
    </>
  );
}
