import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FoldSheet } from '@/features/folds/components/FoldSheet';

export function NeedsFold() {
  const navigation = useNavigation();
  const [creating, setCreating] = useState(false);
  return (
    <>
      <EmptyState
        icon="people-outline"
        title="First, a Fold"
        message="Items are shared inside Folds. Create one, or join one with an invite code.">
        <Button label="Create a Fold" changes onPress={() => setCreating(true)} />
        <Button
          label="Join a Fold"
          variant="secondary"
          // Joining leads into the Fold, and Back from there should not find a blank form.
          onPress={() => navigation.dispatch(StackActions.replace('Join'))}
        />
      </EmptyState>
      <FoldSheet open={creating} onClose={() => setCreating(false)} />
    </>
  );
}
