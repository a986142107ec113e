import { limits, type Incident } from '@folds/contract';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/services/dates';

import { useCommentForm } from '../hooks/useCommentForm';
import { nameOf } from '../wording';

export function Comments({ incident }: { incident: Incident }) {
  const { control, hasDraft, sending, send } = useCommentForm(incident.id);
  const { comments, actions } = incident;
  const canComment = actions.includes('comments');
  // A draft stays readable if the incident closes while it is being typed.
  const showsForm = canComment || hasDraft;
  if (comments.length === 0 && !showsForm) return null;

  return (
    <Section title="Comments">
      {comments.length > 0 && (
        <RowGroup>
          {comments.map(({ id, author, body, at }) => (
            <View key={id} className="flex-row gap-3 p-4">
              <Avatar name={author.displayName} path={author.avatarPath} size={36} />
              <View className="flex-1 gap-0.5">
                <View className="flex-row flex-wrap items-baseline gap-x-2">
                  <Text variant="label">{nameOf(incident, author.id)}</Text>
                  <Text variant="caption">{formatDateTime(at)}</Text>
                </View>
                <Text selectable>{body}</Text>
              </View>
            </View>
          ))}
        </RowGroup>
      )}
      {showsForm && (
        <>
          <FormTextField
            control={control}
            name="body"
            label="Add a comment"
            hint={canComment ? undefined : 'This incident takes no more comments.'}
            maxCharacters={limits.incidentText}
            multiline
          />
          <Button
            label="Send comment"
            variant="secondary"
            changes
            disabled={!canComment}
            loading={sending}
            onPress={send}
          />
        </>
      )}
    </Section>
  );
}
