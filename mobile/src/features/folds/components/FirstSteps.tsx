import type { Fold } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SettingRow } from '@/components/SettingRow';

import { ideasFor } from '../wording';

import { ShareItemsRow } from './ShareItemsRow';

/** What to do in a Fold that has no items yet. */
export function FirstSteps({ fold, hasItems }: { fold: Fold; hasItems: boolean }) {
  const navigation = useNavigation();
  const isAlone = fold.memberCount === 1;
  return (
    <Section title={isAlone ? 'Get your Fold going' : 'Be the first to share something'}>
      <RowGroup>
        {isAlone && (
          <SettingRow
            icon="person-add-outline"
            title="Invite someone"
            subtitle="Send a code, or show a QR code"
            onPress={() => navigation.navigate('Invite', { id: fold.id })}
          />
        )}
        <SettingRow
          icon="camera-outline"
          tone="success"
          title="List something to lend"
          subtitle={ideasFor(fold)}
          onPress={() => navigation.navigate('NewItem', { foldId: fold.id })}
        />
        {hasItems && <ShareItemsRow foldId={fold.id} />}
      </RowGroup>
    </Section>
  );
}
