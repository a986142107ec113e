import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';

import { useAlertPrefs } from '../hooks/useAlertPrefs';

const toggles = [
  {
    name: 'requests',
    title: 'Requests',
    subtitle: 'Asks, handoffs and Fold news',
    icon: 'hand-left',
    tone: 'brand',
  },
  {
    name: 'returns',
    title: 'Returns',
    subtitle: 'Due dates and returns',
    icon: 'arrow-undo',
    tone: 'success',
  },
  {
    name: 'incidents',
    title: 'Incidents',
    subtitle: 'Lost or damaged items',
    icon: 'warning',
    tone: 'warning',
  },
] as const;

export function AlertToggles() {
  const { query, save } = useAlertPrefs();
  return (
    <QueryView query={query}>
      {(prefs) => (
        <>
          <RowGroup>
            {toggles.map(({ name, ...row }) => (
              <SwitchRow
                key={name}
                {...row}
                changes
                checked={prefs[name]}
                onChange={(on) => save({ ...prefs, [name]: on })}
              />
            ))}
          </RowGroup>
          <Text variant="detail" className="px-1">
            Turning one off silences its banners and phone notifications. Your inbox and “Action
            needed” still show everything.
          </Text>
        </>
      )}
    </QueryView>
  );
}
