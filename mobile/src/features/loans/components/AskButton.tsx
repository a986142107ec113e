import type { Item } from '@folds/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';

import { AskSheet } from './AskSheet';

interface AskButtonProps {
  item: Item;
  label: string;
  variant?: 'primary' | 'secondary';
}

/** Opens the ask sheet while the item can be asked for, and then the new loan. */
export function AskButton({ item, label, variant }: AskButtonProps) {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const [foldId] = item.foldIds;
  if (!foldId) return null;
  return (
    <>
      {item.actions.includes('ask') && (
        <Button
          label={label}
          variant={variant}
          size="large"
          changes
          onPress={() => setOpen(true)}
        />
      )}
      <AskSheet
        open={open}
        onClose={() => setOpen(false)}
        item={item}
        foldId={foldId}
        onAsked={({ id }) => navigation.dispatch(StackActions.push('Loan', { id }))}
      />
    </>
  );
}
