import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useT } from '../i18n';
import {
  radius,
  size,
  space,
  type TextVariant,
  themedStyles,
  typeScale,
  useIsShortLandscape,
} from '../theme';
import { RoundButton } from './round-button';
import { InHeadingContext, Text } from './text';

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  /** Shows the round back button. */
  readonly onBack?: () => void;
  readonly trailing?: ReactNode;
  /** Further lines under the subtitle. */
  readonly children?: ReactNode;
}

/** The width of an average letter of Inter SemiBold, in ems. */
const LETTER = 0.56;

/** The largest size at which the title takes one line, or else about two. */
function fitTitle(title: string, room: number): TextVariant {
  const fits = (letters: number, variant: TextVariant): boolean =>
    letters * LETTER * typeScale[variant].fontSize <= room;
  if (fits(title.length, 'display')) return 'display';
  const longestWord = Math.max(
    ...title.split(/[ -]/).map((word) => word.length)
  );
  return fits(Math.max(longestWord, title.length / 2), 'title')
    ? 'title'
    : 'headline';
}

export function TitleBlock({
  title,
  subtitle,
  onBack,
  trailing,
  children,
}: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const isShort = useIsShortLandscape();
  // Worked out rather than measured, so that the title never changes size.
  const buttons = Number(Boolean(onBack)) + Number(Boolean(trailing));
  const room =
    Math.min(useWindowDimensions().width, size.card) -
    2 * (space.lg + space.md) -
    buttons * (size.target + space.md);
  return (
    <View style={[styles.block, isShort && styles.slim]}>
      {onBack && (
        <RoundButton
          icon="chevronLeft"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={[styles.lines, !onBack && styles.first]}>
        <InHeadingContext value>
          <Text
            role="heading"
            aria-level={1}
            variant={isShort ? 'headline' : fitTitle(title, room)}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" tone="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </InHeadingContext>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.block,
  },
  slim: { paddingVertical: space.xs },
  lines: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  first: { paddingLeft: space.xs },
}));
