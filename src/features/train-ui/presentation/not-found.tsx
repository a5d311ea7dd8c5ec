import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { type Action, Button, EmptyState, Scroll } from '@/core/components';
import { useT } from '@/core/i18n';

interface Props {
  readonly title: string;
  readonly message: string;
  /** The nearest thing to what was asked for. */
  readonly action?: Action;
}

/** What a link to something that the timetable lacks shows. */
export function NotFound({ title, message, action }: Props): ReactNode {
  const t = useT();
  return (
    <Scroll>
      <EmptyState icon="search" title={title} message={message} action={action}>
        <Button
          kind={action ? 'link' : 'primary'}
          label={t('common.notFound.search')}
          onPress={() => router.dismissTo('/search')}
        />
      </EmptyState>
    </Scroll>
  );
}
