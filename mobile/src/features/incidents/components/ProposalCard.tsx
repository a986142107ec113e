import type { Incident } from '@folds/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSettled } from '@/hooks/useSettled';

import { useResolving } from '../hooks/useResolving';
import { nameOf, resolutions, standingOf } from '../wording';

import { ProposalForm } from './ProposalForm';

const roles = ['owner', 'borrower'] as const;

/** The proposal on the table, who has accepted it, and what the caller can do about it. */
export function ProposalCard({ incident }: { incident: Incident }) {
  const { actions, proposal, proposedBy } = incident;
  const { busy, accept, close } = useResolving(incident);
  const settled = useSettled(`${incident.state} ${proposal}`);
  const [proposing, setProposing] = useState(false);
  const { label, description, icon } = resolutions[proposal];
  const { sentence, ...status } = standingOf(incident);

  return (
    <Card className="gap-4">
      <View className="gap-3" aria-live="polite">
        <View className="flex-row items-start gap-3">
          <IconSquare icon={icon} size={56} />
          <View className="flex-1 flex-row flex-wrap items-start gap-2">
            <View className="shrink grow basis-[8.5rem]">
              <Text variant="detail">{nameOf(incident, proposedBy)} proposed</Text>
              <Text variant="title" level={2}>
                {label}
              </Text>
              <Text variant="detail">{description}</Text>
            </View>
            <Pill {...status} />
          </View>
        </View>
        <Text>{sentence}</Text>
        {!incident.memberLeft && (
          <View className="flex-row flex-wrap gap-2">
            {roles.map((role) => {
              const who = nameOf(incident, incident[role].id);
              return incident[`${role}Accepted`] ? (
                <Pill key={role} label={`${who} accepted`} tone="success" icon="checkmark" />
              ) : (
                <Pill key={role} label={`${who}: not yet`} icon="time-outline" />
              );
            })}
          </View>
        )}
      </View>
      {actions.includes('propose') && (
        <View className="gap-2">
          {actions.includes('accept') && (
            <Button
              label="Accept proposal"
              size="large"
              changes
              disabled={!settled}
              loading={busy}
              onPress={accept}
            />
          )}
          {actions.includes('close') && (
            <Button
              label="Close now"
              size="large"
              changes
              disabled={!settled}
              loading={busy}
              onPress={close}
            />
          )}
          <Button
            label="Propose something else"
            variant="secondary"
            changes
            onPress={() => setProposing(true)}
          />
        </View>
      )}
      <Sheet title="New proposal" open={proposing} onClose={() => setProposing(false)}>
        <ProposalForm incident={incident} onProposed={() => setProposing(false)} />
      </Sheet>
    </Card>
  );
}
