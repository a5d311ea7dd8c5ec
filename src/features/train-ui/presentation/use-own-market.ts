import { usePreferences } from '@/features/preferences';
import { useLinkedMarket } from '@/features/timetable';

/** Shows the user's market from a screen's first frame, also right after a link's. */
export function useOwnMarket(): void {
  useLinkedMarket(usePreferences().marketCode);
}
