import { Button } from '@/components/Button';
import { FurtherDown } from '@/components/FurtherDown';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useMyFolds } from '@/features/folds/hooks/useMyFolds';
import { whoHasIt } from '@/features/items/availability';
import { ItemAudience } from '@/features/items/components/ItemAudience';
import { ItemFacts } from '@/features/items/components/ItemFacts';
import { ItemHero } from '@/features/items/components/ItemHero';
import { ShelvingRows } from '@/features/items/components/ShelvingRows';
import { cachedCard, useItem } from '@/features/items/hooks/useItem';
import { useShelving } from '@/features/items/hooks/useShelving';
import { AskToBorrow } from '@/features/loans/components/AskToBorrow';
import { ItemLoans } from '@/features/loans/components/ItemLoans';
import { OpenLoans } from '@/features/loans/components/OpenLoans';
import { useItemLoans } from '@/features/loans/hooks/useItemLoans';
import { PassAlongCard } from '@/features/pass-along/components/PassAlongCard';
import { PassAlongRow } from '@/features/pass-along/components/PassAlongRow';
import { useMe } from '@/hooks/useMe';
import type { ScreenProps } from '@/services/routes';

export function ItemScreen({ route, navigation }: ScreenProps<'Item'>) {
  const { id } = route.params;
  const myId = useMe().data?.id;
  const query = useItem(id);
  const shelving = useShelving(() => navigation.goBack());
  const item = query.data;
  const card = query.error?.gone ? undefined : (item ?? cachedCard(id));
  const mine = card !== undefined && card.ownerId === myId;
  // A link does not say whose item it opens, and the owner's reads should not wait to find out.
  const mayBeMine = mine || (!card && !query.error);
  const loans = useItemLoans(id, mayBeMine);
  const myFolds = useMyFolds(mayBeMine).data;
  const refresh = () => Promise.all([query.refetch(), mine && loans.refetch()]);

  const canBorrow = item && (item.actions.includes('ask') || item.openLoans.length > 0);
  const footer = mine ? (
    <Button
      label="Edit"
      icon="create-outline"
      // An offer under way has the main button of its own.
      variant={item?.passAlong ? 'secondary' : 'primary'}
      size="large"
      onPress={() => navigation.navigate('EditItem', { id })}
    />
  ) : (
    canBorrow && <AskToBorrow item={item} />
  );

  return (
    <Screen title={mine ? 'Your item' : 'Item'} onRefresh={refresh} footer={footer}>
      {card && <ItemHero item={card} holder={item && !mine ? whoHasIt(item, myId) : undefined} />}
      <QueryView query={query}>
        {(loaded) => (
          <>
            <PassAlongCard item={loaded} />
            {mine && <OpenLoans item={loaded} />}
            <ItemFacts item={loaded} mine={mine} />
            {mine && <ItemAudience item={loaded} myFolds={myFolds} />}
          </>
        )}
      </QueryView>
      {mine && (
        <FurtherDown>
          <ItemLoans query={loans} />
          {item && (
            <Section title="Manage">
              <PassAlongRow item={item} />
              <ShelvingRows item={item} shelving={shelving} />
            </Section>
          )}
        </FurtherDown>
      )}
    </Screen>
  );
}
