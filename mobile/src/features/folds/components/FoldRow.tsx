import type { Fold } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';

import { sizeOf } from '../wording';

import { FoldIcon } from './FoldIcon';

export function FoldRow({ fold }: { fold: Fold }) {
  const navigation = useNavigation();
  return (
    <Row
      title={fold.name}
      subtitle={sizeOf(fold)}
      leading={<FoldIcon kind={fold.kind} />}
      trailing={fold.role === 'admin' && <Pill label="Admin" tone="brand" />}
      onPress={() => navigation.navigate('Fold', { id: fold.id })}
    />
  );
}
