import type { ComponentProps, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useT } from '../i18n';
import { radius, size, space, themedStyles } from '../theme';
import { Button } from './button';
import { RoundButton } from './round-button';
import { Text } from './text';

interface Props {
  readonly title: string;
  readonly message?: string;
  /** By the close button, Escape or Android's back; never by a stray tap. */
  readonly onClose: () => void;
  readonly actions?: readonly ComponentProps<typeof Button>[];
  readonly children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  onClose,
  actions,
  children,
}: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <SafeAreaView style={styles.overlay}>
          <View style={styles.card}>
            <View style={styles.head}>
              <Text
                role="heading"
                aria-level={2}
                variant="title"
                style={styles.title}
              >
                {title}
              </Text>
              <RoundButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {message ? (
                <Text variant="detail" tone="muted">
                  {message}
                </Text>
              ) : null}
              {children}
            </ScrollView>
            {actions && (
              <View style={styles.actions}>
                {actions.map((action) => (
                  <Button
                    key={action.label}
                    {...action}
                    style={styles.action}
                  />
                ))}
              </View>
            )}
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.lg,
  },
  card: {
    flexShrink: 1,
    width: '97%',
    maxWidth: size.dialog,
    borderRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.lg,
    paddingTop: 0,
  },
  action: { flexGrow: 1, flexShrink: 1 },
}));
