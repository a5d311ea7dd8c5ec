import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, IconBadge, Row, Text } from '@/core/components';
import { useT } from '@/core/i18n';
import { space } from '@/core/theme';
import { useToasts } from '@/core/toast';

import { useAccount, useAccountId } from './use-account';

export function AccountBlock(): ReactNode {
  const t = useT();
  const toasts = useToasts();
  const account = useAccount();
  const isSignedIn = useAccountId() !== null;
  const isLoading = useStore(account, ({ status }) => status === 'loading');
  const [isBusy, setBusy] = useState(false);

  async function signIn(): Promise<void> {
    setBusy(true);
    const result = await account.signIn();
    setBusy(false);
    if (result.isErr()) toasts.show({ text: (t) => t('account.signInFailed') });
  }

  return (
    <>
      <Row
        leading={
          <IconBadge icon="person" tone={isSignedIn ? 'primary' : 'muted'} />
        }
        title={t(isSignedIn ? 'account.local' : 'account.signedOut')}
        trailing={
          <Button
            kind="link"
            label={t(isSignedIn ? 'account.signOut' : 'account.signIn')}
            disabled={isBusy || isLoading}
            onPress={isSignedIn ? account.signOut : signIn}
            style={styles.button}
          />
        }
      />
      <Text variant="note" tone="muted" style={styles.hint}>
        {t(isSignedIn ? 'account.signOutHint' : 'account.optional')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // A long label wraps, rather than squeeze the title.
  button: { maxWidth: '35%', paddingHorizontal: 0 },
  hint: { paddingBottom: space.md },
});
