import type { Fold } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card } from '@/components/Card';
import { RowGroup } from '@/components/RowGroup';
import { SettingRow } from '@/components/SettingRow';
import { Text } from '@/components/Text';

import { useExitFold } from '../hooks/useExitFold';
import { foldKinds } from '../kinds';
import { sizeOf } from '../wording';

import { FoldIcon } from './FoldIcon';
import { FoldSheet } from './FoldSheet';
import { ShareItemsRow } from './ShareItemsRow';
import { Working } from './Working';

const exitRow = ({ busy, start }: ReturnType<typeof useExitFold>) => ({
  destructive: true,
  changes: true,
  mark: busy ? <Working /> : null,
  onPress: () => busy || start(),
});

export function FoldSettings({ fold }: { fold: Fold }) {
  const { id, name, kind } = fold;
  const navigation = useNavigation();
  const [editing, setEditing] = useState(false);
  const leaving = useExitFold(id, 'leave');
  const deletion = useExitFold(id, 'delete');
  const isAdmin = fold.role === 'admin';

  return (
    <>
      <Card padded={false} className="items-center gap-1 px-4 py-6">
        <FoldIcon kind={kind} size={72} />
        <Text variant="title" level={2} className="mt-2 max-w-full text-center">
          {name}
        </Text>
        <Text variant="detail" className="text-center">
          {foldKinds[kind].label} · {sizeOf(fold)}
        </Text>
      </Card>
      <RowGroup>
        {isAdmin && (
          <SettingRow
            icon="pencil-outline"
            title="Edit name and kind"
            changes
            onPress={() => setEditing(true)}
          />
        )}
        {isAdmin && (
          <SettingRow
            icon="person-add-outline"
            tone="success"
            title="Invite people"
            onPress={() => navigation.navigate('Invite', { id })}
          />
        )}
        <ShareItemsRow foldId={id} />
      </RowGroup>
      <RowGroup>
        <SettingRow icon="exit-outline" title="Leave this Fold" {...exitRow(leaving)} />
        {isAdmin && (
          <SettingRow icon="trash-outline" title="Delete this Fold" {...exitRow(deletion)} />
        )}
      </RowGroup>
      <FoldSheet fold={fold} open={editing} onClose={() => setEditing(false)} />
    </>
  );
}
