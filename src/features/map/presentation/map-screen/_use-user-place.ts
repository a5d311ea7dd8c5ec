import type { LatLon } from '@train-timetable-map/timetable';

import { useFix } from '@/features/location';

export function useUserPlace(): LatLon | undefined {
  const fix = useFix();
  return fix.status === 'found' ? fix.place : undefined;
}
