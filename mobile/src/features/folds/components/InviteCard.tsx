import { formatInviteCode, inviteLink, inviteMessage, type Invite } from '@folds/contract';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { dayOf, formatDate, formatTime } from '@/services/dates';
import { serverUrl } from '@/stores/server';

import { copyText } from '../copyText';
import { shareInvite } from '../shareInvite';

import { QrCode } from './QrCode';

export function InviteCard({ foldName, invite }: { foldName: string; invite: Invite }) {
  const { code, expiresAt } = invite;
  const shown = formatInviteCode(code);
  return (
    <Card className="gap-4">
      <View className="items-center gap-1 pt-1">
        <Text variant="detail" className="max-w-full text-center">
          Invite code for {foldName}
        </Text>
        <Text variant="code" color="brand" selectable className="text-center">
          {shown}
        </Text>
        <Text variant="detail" className="text-center">
          Works until {formatDate(dayOf(expiresAt))}, {formatTime(expiresAt)}
        </Text>
      </View>
      <View className="items-center gap-2">
        <QrCode text={inviteLink(serverUrl(), code)} label="QR code of the invite link" />
        <Text variant="caption" className="text-center">
          Side by side? They can scan this with their camera.
        </Text>
      </View>
      <View className="gap-2">
        <Button
          label="Share invite"
          icon="share-outline"
          onPress={() => shareInvite(inviteMessage(foldName, serverUrl(), code))}
        />
        <Button
          label="Copy code"
          icon="copy-outline"
          variant="secondary"
          onPress={() => copyText(shown, 'Code copied.')}
        />
      </View>
    </Card>
  );
}
