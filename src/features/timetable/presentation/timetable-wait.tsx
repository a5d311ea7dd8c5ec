import { isOffline } from '@train-timetable-map/feeds';
import { type FeedFailure, MEGABYTE } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { Button, EmptyState, LoadingBar, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';

import { useTimetableState, useTimetableStore } from './use-timetable';

const STEPS = ['downloading', 'reading', 'track', 'packing'] as const;

type FailureKind = 'offline' | 'cancelled' | 'storage' | 'download' | 'content';

function kindOf(failure: FeedFailure): FailureKind {
  const { code } = failure;
  if (isOffline(failure)) return 'offline';
  if (code === 'cancelled' || code === 'storage') return code;
  return code === 'refused' || code === 'cutOff' ? 'download' : 'content';
}

/** The progress, question or failure that stands before a first timetable. */
export function TimetableWait(): ReactNode {
  const { t, format, language } = useLocale();
  const { accept, cancel, retry } = useTimetableStore();
  const state = useTimetableState();

  if (state.status === 'ready') return null;

  if (state.status === 'asking') {
    const megabytes = format.number(state.bytes / MEGABYTE);
    return (
      <EmptyState
        icon="download"
        tone="accent"
        title={t('timetable.large.title')}
        message={t('timetable.large.message', { megabytes })}
        action={{ label: t('timetable.large.accept'), onPress: accept }}
      >
        <Button kind="link" label={t('common.cancel')} onPress={cancel} />
      </EmptyState>
    );
  }

  if (state.status === 'removed') {
    return (
      <EmptyState
        icon="download"
        title={t('timetable.removed.title')}
        message={t('timetable.removed.message')}
        action={{ label: t('timetable.large.accept'), onPress: retry }}
      />
    );
  }

  if (state.status === 'failed') {
    const { failure } = state;
    const kind = kindOf(failure);
    const isPlain = kind === 'offline' || kind === 'cancelled';
    return (
      <EmptyState
        icon={kind === 'offline' ? 'offline' : isPlain ? 'download' : 'warning'}
        title={t(
          kind === 'offline' ? 'timetable.missing' : `timetable.failed.${kind}`
        )}
        message={t(`timetable.failures.${failure.code}`)}
        action={{ label: t('common.retry'), onPress: retry }}
      >
        {/* The particulars exist in English only. */}
        {!isPlain && language === 'en' && (
          <Text variant="caption" tone="muted" centered>
            {failure.detail}
          </Text>
        )}
      </EmptyState>
    );
  }

  // Over in a moment, so words would only flash.
  if (state.stage === 'opening') return <LoadingBar />;

  const title = t(`timetable.stages.${state.stage}`);
  const step = STEPS.indexOf(state.stage) + 1;
  return (
    <EmptyState
      icon="download"
      tone="primary"
      title={title}
      message={t('timetable.step', { step, steps: STEPS.length })}
    >
      <LoadingBar label={title} progress={state.share ?? undefined} />
      <Button kind="link" label={t('common.cancel')} onPress={cancel} />
    </EmptyState>
  );
}
