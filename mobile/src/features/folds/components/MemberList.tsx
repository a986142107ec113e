import { limits, type Fold, type Member } from '@folds/contract';
import { useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SettingRow } from '@/components/SettingRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';
import { dayOf, formatDate } from '@/services/dates';

import { useManageMembers } from '../hooks/useManageMembers';

import { Working } from './Working';

export function MemberList({ fold, members }: { fold: Fold; members: Member[] }) {
  const { data: me } = useMe();
  const { remove, handOver, busy } = useManageMembers(fold.id);
  // The member outlasts `open`, so that the sheet keeps its title while it slides away.
  const [{ open, chosen }, setMenu] = useState<{ open: boolean; chosen?: Member }>({ open: false });
  const close = () => setMenu({ open: false, chosen });
  const pick = (act: (member: Member) => unknown) => () => {
    close();
    if (chosen) act(chosen);
  };

  const menuButton = (member: Member) =>
    busy && member.userId === chosen?.userId ? (
      <Working />
    ) : (
      <IconButton
        icon="ellipsis-horizontal"
        label={`Manage ${member.displayName}`}
        onPress={() => setMenu({ open: true, chosen: member })}
      />
    );

  return (
    <>
      <RowGroup>
        {members.map((member) => {
          const { userId, displayName, avatarPath, role, joinedAt } = member;
          const isMe = userId === me?.id;
          return (
            <Row
              key={userId}
              title={isMe ? `${displayName} (you)` : displayName}
              subtitle={`Joined ${formatDate(dayOf(joinedAt))}`}
              leading={<Avatar name={displayName} path={avatarPath} />}
              trailing={role === 'admin' && <Pill label="Admin" tone="brand" />}
              action={fold.role === 'admin' && !isMe && menuButton(member)}
            />
          );
        })}
      </RowGroup>
      <Text variant="detail" className="text-center">
        {fold.role === 'admin'
          ? `A Fold can have up to ${limits.foldMembers} members.`
          : 'Know someone who should be here? Ask the admin to invite them.'}
      </Text>
      <Sheet title={chosen?.displayName ?? ''} open={open} onClose={close}>
        <RowGroup>
          <SettingRow
            icon="key-outline"
            title="Hand over the admin role"
            changes
            mark={null}
            onPress={pick(handOver)}
          />
          <SettingRow
            icon="person-remove-outline"
            title="Remove from Fold"
            destructive
            changes
            mark={null}
            onPress={pick(remove)}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
