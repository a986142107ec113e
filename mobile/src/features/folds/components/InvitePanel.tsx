import { limits, type Fold } from '@folds/contract';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';

import type { InviteControls } from '../hooks/useInvite';

import { InviteCard } from './InviteCard';

export function InvitePanel({ fold, controls }: { fold: Fold; controls: InviteControls }) {
  const { query, create, replace, revoke, creating, revoking } = controls;
  return (
    <>
      {fold.memberCount >= limits.foldMembers && (
        <Notice
          tone="warning"
          message={`This Fold is full, at ${limits.foldMembers} members. Nobody can join until someone leaves.`}
        />
      )}
      <QueryView query={query} gone="Only the Fold’s admin can invite people.">
        {(invite) =>
          invite ? (
            <>
              <InviteCard foldName={fold.name} invite={invite} />
              <Text variant="detail" className="text-center">
                Anyone with the code can join, so send it only to people you trust.
              </Text>
              <View className="flex-row flex-wrap justify-center gap-x-2">
                <Button
                  label="Replace"
                  icon="refresh"
                  variant="quiet"
                  changes
                  loading={creating}
                  onPress={replace}
                />
                <Button
                  label="Revoke"
                  icon="close-circle-outline"
                  variant="quietDanger"
                  changes
                  loading={revoking}
                  onPress={revoke}
                />
              </View>
            </>
          ) : (
            <EmptyState
              icon="person-add-outline"
              title={`Invite people to ${fold.name}`}
              message={`One code lets in everyone you send it to, and works for ${limits.inviteHours / 24} days.`}>
              <Button label="Create invite code" changes loading={creating} onPress={create} />
            </EmptyState>
          )
        }
      </QueryView>
    </>
  );
}
