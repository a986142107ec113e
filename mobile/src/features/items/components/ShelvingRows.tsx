import type { Item } from '@folds/contract';

import { RowGroup } from '@/components/RowGroup';
import { SettingRow } from '@/components/SettingRow';

import type { Shelving } from '../hooks/useShelving';

interface ShelvingRowsProps {
  item: Item;
  shelving: Shelving;
  /** Runs as a row is pressed, so that a menu can close. */
  onPick?: () => void;
}

const whileLent = 'Not until its loan is over';

export function ShelvingRows({ item, shelving, onPick }: ShelvingRowsProps) {
  const row = (action: Item['actions'][number], run: (item: Item) => unknown, effect?: string) => {
    const allowed = item.actions.includes(action);
    return {
      subtitle: allowed ? effect : whileLent,
      disabled: !allowed || shelving.busy,
      changes: true,
      mark: null,
      onPress() {
        onPick?.();
        run(item);
      },
    };
  };

  return (
    <RowGroup>
      {item.status === 'archived' ? (
        <SettingRow
          icon="arrow-undo-outline"
          title="Restore"
          {...row('restore', shelving.restore, 'Show it in its Folds again')}
        />
      ) : (
        <SettingRow
          icon="archive-outline"
          title="Archive"
          {...row('archive', shelving.archive, 'Hide it from everyone else for now')}
        />
      )}
      <SettingRow
        icon="trash-outline"
        title="Delete"
        destructive
        {...row('delete', shelving.remove)}
      />
    </RowGroup>
  );
}
