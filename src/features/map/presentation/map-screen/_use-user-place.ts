import type { LatLon } from '@/core/geo';
import { useFix } from '@/features/location';

export function useUserPlace(): LatLon | undefined {
  const fix = useFix();
  return fix.status === 'found' ? fix.place : undefined;
}
