import {
  LONG_DISTANCE,
  REGIONAL,
  type Train,
} from '@train-timetable-map/timetable';

import type { Translate } from '@/core/i18n/translator';

/** A `Train.kind` in the user's language. Brands stay as they are. */
export function kindLabel(kind: string, t: Translate): string {
  if (kind === LONG_DISTANCE) return t('board.trainKind.longDistance');
  return kind === REGIONAL ? t('board.trainKind.regional') : kind;
}

/** The kinds among these trains: main-line ones first, then by name. */
export function kindsOf(
  trains: Iterable<Pick<Train, 'kind' | 'isMainLine'>>
): string[] {
  const mainLine = new Set<string>();
  const local = new Set<string>();
  for (const { kind, isMainLine } of trains) {
    (isMainLine ? mainLine : local).add(kind);
  }
  return [...[...mainLine].sort(), ...[...local].sort()];
}
