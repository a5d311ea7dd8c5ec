import {
  type Connection,
  type ConnectionQuery,
  endsOfConnection,
  endsOfOffer,
  type Offer,
  wallClock,
} from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, Icon, Section, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { size, space } from '@/core/theme';

import {
  formatBetween,
  formatEnds,
  formatOffer,
} from '../../domain/format-offer';
import { ZoneNote } from '../zone-note';
import { OptionRow } from './_option-row';
import { SaveStar } from './_save-star';

interface PartProps {
  readonly connection: Connection;
  readonly now: number;
}

function Part({ connection, now }: PartProps): ReactNode {
  const locale = useLocale();
  const { from, to } = endsOfConnection(connection);
  const name = formatEnds(locale, connection);
  return (
    <View>
      <View style={[styles.line, styles.head]}>
        <View style={styles.texts}>
          <Text strong>{name}</Text>
          <Text variant="detail" tone="muted">
            {locale.format.dayHeading(
              wallClock(from, connection.dep),
              wallClock(from, now)
            )}
          </Text>
          <ZoneNote connection={connection} />
        </View>
        <SaveStar from={from} to={to} name={name} />
      </View>
      <OptionRow connection={connection} now={now} />
    </View>
  );
}

interface Props {
  readonly query: ConnectionQuery;
  readonly offer: Offer;
  readonly now: number;
}

export function OfferCard({ query, offer, now }: Props): ReactNode {
  const locale = useLocale();
  const { parts } = offer;
  const { from, to } = endsOfOffer(offer);
  return (
    <View testID="offer">
      <Section title={formatOffer(locale, query, offer)}>
        {parts.map((part, index) => (
          <Fragment key={part.id}>
            {index > 0 && (
              <>
                <Divider />
                <View style={[styles.line, styles.between]}>
                  <Icon name="swap" size={size.iconMedium} tone="accent" />
                  <Text variant="detail" style={styles.texts}>
                    {formatBetween(locale, parts[index - 1]!, part)}
                  </Text>
                </View>
                <Divider />
              </>
            )}
            <Part connection={part} now={now} />
          </Fragment>
        ))}
        {parts.length === 1 && (
          <>
            <Divider />
            <Button
              kind="link"
              label={locale.t('connections.offers.more')}
              onPress={() => router.setParams({ from: from.id, to: to.id })}
            />
          </>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  head: { paddingTop: space.md },
  between: { paddingVertical: space.md },
  texts: { flex: 1, gap: space.hair },
});
