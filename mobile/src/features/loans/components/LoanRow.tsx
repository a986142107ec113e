import type { LoanSummary } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Photo } from '@/components/Photo';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { formatDate, formatDateRange, today } from '@/services/dates';

import { standingOf } from '../standing';
import { partnerIn, statusOf } from '../status';

/** A loan on a card of its own, which opens it. */
export function LoanRow({ loan }: { loan: LoanSummary }) {
  const navigation = useNavigation();
  const { turn } = standingOf({ ...loan, events: [] }, today());
  const partner = `${loan.role === 'owner' ? 'To' : 'From'} ${partnerIn(loan).displayName}`;
  const dates =
    loan.state === 'handed_off'
      ? `due ${formatDate(loan.untilDate)}`
      : formatDateRange(loan.fromDate, loan.untilDate);
  return (
    <Card padded={false} onPress={() => navigation.navigate('Loan', { id: loan.id })}>
      <View className="flex-row items-center gap-3 p-3">
        <Photo path={loan.itemPhotoPath} size="thumb" className="h-20 w-20 rounded-control" />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {loan.itemName}
          </Text>
          <Text variant="detail">
            {partner} · {dates}
          </Text>
          <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Pill {...statusOf(loan)} />
            {turn === 'mine' && (
              <Text variant="tag" color="brand">
                Your turn
              </Text>
            )}
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="edge" />
      </View>
    </Card>
  );
}
