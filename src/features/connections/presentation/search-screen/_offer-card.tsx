import {
  type Connection,
  type ConnectionQuery,
  endsOfConnection,
  type Offer,
  wallClock,
} from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, Icon, Section, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { size, space } from '@/core/theme';

import { formatEnds, formatOffer } from '../../domain/format-offer';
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
  const [first, second] = offer.parts;
  const { title, between } = formatOffer(locale, query, offer);
  const { from, to } = endsOfConnection(first);
  return (
    <View testID="offer">
      <Section title={title}>
        <Part connection={first} now={now} />
        <Divider />
        {second ? (
          <>
            <View style={[styles.line, styles.between]}>
              <Icon name="swap" size={size.iconMedium} tone="accent" />
              <Text variant="detail" style={styles.texts}>
                {between}
              </Text>
            </View>
            <Divider />
            <Part connection={second} now={now} />
          </>
        ) : (
          <Button
            kind="link"
            label={locale.t('connections.offers.more')}
            onPress={() => router.setParams({ from: from.id, to: to.id })}
          />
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
