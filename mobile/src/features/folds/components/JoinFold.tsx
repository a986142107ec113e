import type { Fold } from '@folds/contract';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

import { useJoinForm } from '../hooks/useJoinForm';

import { CodeInput } from './CodeInput';

interface JoinFoldProps {
  /** The code in the link that led here. */
  linkedCode?: string;
  onJoined: (fold: Fold) => void;
  /** For someone who has Folds. An old invite link may be the only way that they know to the app. */
  onSeeFolds?: () => void;
}

export function JoinFold({ linkedCode = '', onJoined, onSeeFolds }: JoinFoldProps) {
  const { code, error, joining, edit, paste, join } = useJoinForm(linkedCode, onJoined);
  const fromLink = code !== '' && code === linkedCode && !error;
  return (
    <Screen
      title="Join a Fold"
      footer={<Button label="Join Fold" changes loading={joining} onPress={join} />}>
      <View className="gap-1">
        <Text variant="heading" level={2}>
          {fromLink ? 'You’ve been invited' : 'Got an invite?'}
        </Text>
        <Text color="muted">
          {fromLink
            ? 'The code from your link is filled in. Join if you know who sent it.'
            : 'The Fold’s admin can send you a code.'}
        </Text>
      </View>
      <CodeInput
        value={code}
        error={error}
        hint={fromLink ? undefined : 'Type it, or paste the whole message.'}
        onChangeText={edit}
        onSubmitEditing={join}
      />
      {!fromLink && (
        <Button label="Paste" icon="clipboard-outline" variant="secondary" onPress={paste} />
      )}
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        message="Members will see your name and photo. Your items stay private until you share them."
      />
      {linkedCode !== '' && onSeeFolds && (
        <Button label="Already joined? See my Folds" variant="quiet" onPress={onSeeFolds} />
      )}
    </Screen>
  );
}
