import type { CacheSummary } from '@train-timetable-map/feeds';
import { type MarketCode, MARKETS } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, Icon, Press, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { useOpenLink } from '@/core/shell';
import { size, space } from '@/core/theme';
import { deviceWallClock } from '@/core/time';

import type { Downloads } from './use-downloads';

interface Props {
  readonly code: MarketCode;
  readonly downloads: Downloads | null;
}

/** Who publishes a market's timetable, and what the device holds of it. */
export function MarketSources({ code, downloads }: Props): ReactNode {
  const { t } = useLocale();
  const openLink = useOpenLink();
  // One publisher may have several files.
  const publishers = new Map(
    MARKETS[code].feeds.map((feed) => [feed.credit, feed])
  );
  const download = downloads?.[code];
  return (
    <>
      {[...publishers.values()].map(({ credit, licence, homepage }) => (
        <Press
          key={credit}
          role="link"
          onPress={() => openLink(homepage)}
          style={styles.publisher}
        >
          <View style={styles.credit}>
            <Text variant="detail" strong>
              {credit}
            </Text>
            <Note>
              {licence
                ? t('settings.sources.licence', { licence })
                : t('settings.sources.noLicence')}
            </Note>
          </View>
          <Icon name="external" size={size.iconSmall} tone="muted" />
        </Press>
      ))}
      <Divider />
      <View style={styles.notes}>
        {download ? (
          <DownloadNotes {...download} />
        ) : (
          <Note>
            {t(downloads ? 'settings.sources.notDownloaded' : 'common.loading')}
          </Note>
        )}
      </View>
    </>
  );
}

/** Which rail lines the timetable's track was laid on, with their credit. */
function TrackNote({ report, railLines = {} }: CacheSummary): ReactNode {
  const { t } = useLocale();
  const file =
    report.surveyedLines ?? Object.values(railLines).find(Boolean)?.source;
  if (file)
    return <Note>{t('settings.sources.track.surveyed', { file })}</Note>;
  const isOwn = report.hops.routed + report.hops.approximate === 0;
  return (
    <Note>
      {t(`settings.sources.track.${isOwn ? 'published' : 'bundled'}`)}
    </Note>
  );
}

function DownloadNotes(summary: CacheSummary): ReactNode {
  const { downloadedAt, report } = summary;
  const { t, format } = useLocale();
  if (report.isSample) return <Note>{t('settings.sources.sample')}</Note>;
  const date = format.dateWithYear(deviceWallClock(downloadedAt));
  return (
    <>
      <Note>{t('settings.sources.downloaded', { date })}</Note>
      <TrackNote {...summary} />
      {report.attributions.length > 0 && (
        <Note>
          {t('settings.sources.attributions', {
            names: format.list(report.attributions),
          })}
        </Note>
      )}
      {report.corrections.length > 0 && (
        <Text variant="note">{t('settings.sources.corrected')}</Text>
      )}
      {report.corrections.map((correction) => (
        <View key={correction} style={styles.correction}>
          <Icon name="check" size={size.iconSmall} tone="primary" />
          <Note>{t(`corrections.${correction}`)}</Note>
        </View>
      ))}
    </>
  );
}

function Note({ children }: { readonly children: string }): ReactNode {
  return (
    <Text variant="note" tone="muted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  publisher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  credit: { flex: 1, gap: space.hair },
  notes: { gap: space.sm, paddingVertical: space.md },
  note: { flexShrink: 1 },
  correction: { flexDirection: 'row', gap: space.sm },
});
