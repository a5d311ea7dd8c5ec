import type { ReactNode } from 'react';

import { Button, EmptyState, LoadingBar, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';

import { MEGABYTE } from '../domain/supply/bytes';
import { isOffline } from '../domain/supply/to-failure';
import { useTimetableState, useTimetableStore } from './use-timetable';

const STEPS = ['downloading', 'reading', 'track', 'packing'] as const;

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

  if (state.status === 'failed') {
    const { failure } = state;
    const isPlain = isOffline(failure) || failure.code === 'cancelled';
    return (
      <EmptyState
        icon={isPlain ? 'offline' : 'warning'}
        title={t('timetable.missing')}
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
