import type { Notification } from '@folds/contract';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Section } from '@/components/Section';

import { bandOf } from '../bands';
import { useInbox } from '../hooks/useInbox';

import { AlertRow } from './AlertRow';
import { TrayNotice } from './TrayNotice';

export function Inbox() {
  const { alerts, marking, markAllRead } = useInbox();
  const rows = alerts.data ?? [];
  // Pages that are not loaded yet may hold unread alerts too.
  const markAll =
    alerts.hasNextPage || rows.some(({ readAt }) => readAt === null)
      ? { label: 'Mark all read', changes: true, disabled: marking, onPress: markAllRead }
      : undefined;

  function renderRow(alert: Notification, index: number) {
    const band = bandOf(alert.at);
    const above = rows[index - 1];
    if (above && bandOf(above.at) === band) return <AlertRow alert={alert} />;
    return (
      <Section title={band} action={above ? undefined : markAll}>
        <AlertRow alert={alert} />
      </Section>
    );
  }

  return (
    <PagedList
      query={alerts}
      header={<TrayNotice />}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon="notifications-outline"
          title="Nothing new"
          message="Requests, returns and news from your Folds will arrive here."
        />
      }
    />
  );
}
