import type { Me } from '@folds/contract';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

export function ProfileCard({ me, onEdit }: { me: Me; onEdit: () => void }) {
  const name = me.displayName ?? me.username;
  return (
    <Card className="items-center gap-3">
      <Avatar name={name} path={me.avatarPath} size={88} />
      <View className="max-w-full gap-0.5">
        <Text variant="title" level={2} className="text-center">
          {name}
        </Text>
        <Text variant="detail" className="text-center" selectable>
          Signed in as {me.username}
        </Text>
      </View>
      <Button
        label="Edit profile"
        variant="secondary"
        size="small"
        icon="pencil"
        onPress={onEdit}
      />
    </Card>
  );
}
