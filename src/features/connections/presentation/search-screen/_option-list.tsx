import {
  type Connection,
  localDay,
  type Station,
  wallClock,
} from '@train-timetable-map/timetable';
import { Fragment, type ReactNode } from 'react';

import { Card, Divided, Heading } from '@/core/components';
import { useLocale } from '@/core/i18n';

import { OptionRow } from './_option-row';

interface Props {
  readonly from: Station;
  readonly options: readonly Connection[];
  /** Puts the last to leave above the others. */
  readonly leadsWithLatest: boolean;
  readonly now: number;
}

/** The options under the days on which they leave. */
export function OptionList({
  from,
  options,
  leadsWithLatest,
  now,
}: Props): ReactNode {
  const { t, format } = useLocale();
  const latest = Math.max(...options.map(({ dep }) => dep));
  const best = leadsWithLatest && options.find(({ dep }) => dep === latest);
  const groups: Connection[][] = [];
  for (const option of options) {
    if (option === best) continue;
    const last = groups.at(-1);
    const isSameDay =
      last && localDay(from, last[0]!.dep) === localDay(from, option.dep);
    if (isSameDay) last.push(option);
    else groups.push([option]);
  }
  if (best) groups.unshift([best]);

  function headingOf(option: Connection): string {
    const day = format.dayHeading(
      wallClock(from, option.dep),
      wallClock(from, now)
    );
    return option === best ? t('connections.latest', { day }) : day;
  }
  return groups.map((group) => (
    <Fragment key={group[0]!.id}>
      <Heading>{headingOf(group[0]!)}</Heading>
      <Card>
        <Divided>
          {group.map((option) => (
            <OptionRow key={option.id} connection={option} now={now} />
          ))}
        </Divided>
      </Card>
    </Fragment>
  ));
}
