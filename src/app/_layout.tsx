import type { ReactNode } from 'react';

import { AppShell } from '@/core/shell/app-shell';
import { FollowSync } from '@/features/follow';
import { Wiring } from '@/wiring';

export { AppCrash as ErrorBoundary } from '@/core/shell/crash-screen';

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <Wiring>
      <AppShell>
        <FollowSync />
      </AppShell>
    </Wiring>
  );
}
