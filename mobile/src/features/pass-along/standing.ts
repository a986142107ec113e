import type { Item } from '@folds/contract';

export type Offer = NonNullable<Item['passAlong']>;

interface Standing {
  title: string;
  message: string;
}

export const chosenIn = ({ claims }: Offer) => claims.find(({ chosen }) => chosen)?.claimant;

export function standingForOwner(item: Item, offer: Offer): Standing {
  const heir = chosenIn(offer)?.displayName;
  if (heir && offer.ownerConfirmed) {
    return { title: `Waiting for ${heir}`, message: 'It becomes theirs once they confirm too.' };
  }
  if (heir) {
    return { title: `You chose ${heir}`, message: 'Confirm once you have handed it over.' };
  }
  if (offer.claims.length > 0) {
    return { title: 'Choose who gets it', message: 'Only you can see who has asked.' };
  }
  const fold = item.folds.find(({ id }) => id === offer.foldId)?.name ?? 'your Fold';
  return { title: `On offer in ${fold}`, message: 'You’ll hear when someone would like it.' };
}

export function standingForMember({ owner }: Item, offer: Offer): Standing {
  const giver = owner.displayName;
  if (offer.ownerConfirmed) {
    return {
      title: `${giver} handed it over`,
      message: 'Confirm that you have it, and it’s yours.',
    };
  }
  if (chosenIn(offer)) {
    return {
      title: `${giver} chose you`,
      message: `Collect it, and ${giver} will confirm the handoff.`,
    };
  }
  return offer.claims.length > 0
    ? { title: 'You’d like it', message: `${giver} will choose who gets it.` }
    : { title: `${giver} is passing this along`, message: 'It’s for keeps, not a loan.' };
}
