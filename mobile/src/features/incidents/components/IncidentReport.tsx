import type { Incident } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SettingRow } from '@/components/SettingRow';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/services/dates';

import { nameOf } from '../wording';

import { IncidentPhotos } from './IncidentPhotos';

export function IncidentReport({ incident }: { incident: Incident }) {
  const navigation = useNavigation();
  const { type, description, photoPaths, openedBy, createdAt, loanId } = incident;
  return (
    <Section title="What happened">
      <RowGroup>
        <View className="gap-2 p-4">
          <Text variant="detail">
            {nameOf(incident, openedBy)} reported it {type} · {formatDateTime(createdAt)}
          </Text>
          <Text selectable>{description}</Text>
          {photoPaths.length > 0 && <IncidentPhotos paths={photoPaths} />}
        </View>
        <SettingRow
          icon="swap-horizontal-outline"
          title="See the loan"
          onPress={() => navigation.navigate('Loan', { id: loanId }, { pop: true })}
        />
      </RowGroup>
    </Section>
  );
}
