import type { Notification } from '@folds/contract';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Row } from '@/components/Row';
import { formatAgo } from '@/services/dates';

import { openAlert } from '../opening';
import { subjectOf } from '../subject';

function Sender({ alert: { kind, actor } }: { alert: Notification }) {
  if (kind === 'loan_overdue') return <IconSquare icon="alarm-outline" tone="danger" />;
  if (kind === 'loan_due_tomorrow') return <IconSquare icon="alarm-outline" tone="warning" />;
  if (!actor) return <IconSquare icon="information-circle-outline" tone="neutral" />;
  return <Avatar name={actor.displayName} path={actor.avatarPath} />;
}

export function AlertRow({ alert }: { alert: Notification }) {
  const subject = subjectOf(alert);
  const unread = alert.readAt === null;
  return (
    <Card padded={false}>
      <Row
        title={alert.message}
        subtitle={formatAgo(alert.at)}
        leading={<Sender alert={alert} />}
        unread={unread}
        mark={null}
        onPress={subject || unread ? () => openAlert(alert.id, subject) : undefined}
      />
    </Card>
  );
}
