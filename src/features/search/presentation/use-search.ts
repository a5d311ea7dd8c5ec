import type { Station } from '@train-timetable-map/timetable';
import { useStore } from 'zustand';

import { createService } from '@/core/service';
import { useMarket, useSnapshot } from '@/features/timetable';

import type { RecentStationsStore } from '../domain/recent-stations';

export interface SearchServices {
  readonly recents: RecentStationsStore;
  readonly yieldThread: () => Promise<void>;
}

export const [SearchProvider, useSearchServices] =
  createService<SearchServices>('search');

/** Those that the timetable on show has, the latest first. */
export function useRecentStations(): Station[] {
  const { code } = useMarket();
  const { timetable } = useSnapshot();
  const ids = useStore(useSearchServices().recents).data[code] ?? [];
  return ids.flatMap((id) => timetable.findStation(id) ?? []);
}

export function useRememberStation(): (station: Station) => void {
  const { code } = useMarket();
  const { recents } = useSearchServices();
  return ({ id }) => void recents.add(code, id);
}
