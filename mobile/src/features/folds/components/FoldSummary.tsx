import type { Fold } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';

import { foldKinds } from '../kinds';
import { sizeOf } from '../wording';

import { FoldIcon } from './FoldIcon';

export function FoldSummary({ fold }: { fold: Fold }) {
  const navigation = useNavigation();
  const invite = (
    <Button
      label="Invite"
      icon="person-add-outline"
      size="small"
      // Until someone else is here, inviting is the thing to do.
      variant={fold.memberCount === 1 ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('Invite', { id: fold.id })}
    />
  );
  return (
    <Card padded={false}>
      <Row
        title={foldKinds[fold.kind].label}
        subtitle={sizeOf(fold)}
        leading={<FoldIcon kind={fold.kind} />}
        trailing={fold.role === 'admin' && invite}
      />
    </Card>
  );
}
