import { type ReactNode, useState } from 'react';

import { Dialog, TextField } from '@/core/components';
import { useT } from '@/core/i18n';
import { useSavedRoutesStore } from '@/features/connections';
import type { SavedRoute } from '@/features/connections/domain';

const LONGEST_NAME = 60;

interface Props {
  readonly route: SavedRoute;
  readonly direction: string;
  readonly onClose: () => void;
}

/** Renames or deletes. An empty name gives the route its stations' back. */
export function RouteDialog({ route, direction, onClose }: Props): ReactNode {
  const t = useT();
  const store = useSavedRoutesStore();
  const [label, setLabel] = useState(route.label);
  function save(): void {
    onClose();
    void store.rename(route.id, label);
  }
  function remove(): void {
    onClose();
    void store.remove(route);
  }
  return (
    <Dialog
      title={t('home.routes.editTitle')}
      message={direction}
      onClose={onClose}
      actions={[
        { kind: 'danger', label: t('home.routes.delete'), onPress: remove },
        { kind: 'primary', label: t('common.save'), onPress: save },
      ]}
    >
      <TextField
        label={t('home.routes.name')}
        value={label}
        maxLength={LONGEST_NAME}
        enterKeyHint="done"
        onChangeText={setLabel}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
