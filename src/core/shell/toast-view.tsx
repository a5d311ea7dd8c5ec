import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BlurPanel, Button, Icon, RoundButton, Text } from '../components';
import { useT } from '../i18n';
import { duration, size, space } from '../theme';
import { useToasts } from '../toast';

/** Clear of the tab bar, and far from a page's own buttons at the top. */
const ABOVE_TABS = size.target + space.lg;

/** With less room for the text, the action goes under it. */
const LEAST_TEXT_WIDTH = 160;

export function ToastView(): ReactNode {
  const t = useT();
  const toasts = useToasts();
  const toast = useStore(toasts, (state) => state.toast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text(t));
    const timer = setTimeout(
      () => toasts.dismiss(toast),
      toast.action ? duration.toastWithAction : duration.toast
    );
    return () => clearTimeout(timer);
  }, [toasts, toast, t]);

  if (!toast) return null;
  const { action, tone } = toast;
  return (
    <View style={[styles.overlay, { bottom: bottom + ABOVE_TABS }]}>
      <BlurPanel role="alert" style={styles.toast}>
        {tone === 'success' ? (
          <Icon name="check" tone="primary" />
        ) : (
          <Icon name="warning" tone="danger" />
        )}
        <View style={styles.content}>
          <Text variant="detail" style={styles.text}>
            {toast.text(t)}
          </Text>
          {action && (
            <Button
              kind="link"
              label={t(action.label)}
              style={styles.action}
              onPress={() => {
                toasts.dismiss(toast);
                action.run();
              }}
            />
          )}
        </View>
        <RoundButton
          icon="close"
          kind="bare"
          tone="muted"
          label={t('common.close')}
          onPress={() => toasts.dismiss(toast)}
        />
      </BlurPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: space.md,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: size.card,
    padding: space.xs,
    paddingLeft: space.lg,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: space.xs,
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: LEAST_TEXT_WIDTH,
    paddingLeft: space.sm,
    paddingVertical: space.sm,
  },
  action: { maxWidth: '100%' },
});
