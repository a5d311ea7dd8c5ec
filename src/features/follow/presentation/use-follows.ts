import type { TrainRun } from '@train-timetable-map/timetable';
import { useStore } from 'zustand';

import { createService } from '@/core/service';
import { useMarket, useSnapshot } from '@/features/timetable';

import { type FollowedTrain, followOf } from '../domain/followed-train';
import type { Follows } from '../domain/follows';
import type { Permission } from '../domain/notifier';

export const [FollowsProvider, useFollows] = createService<Follows>('follows');

export const useFollowedTrains = (): readonly FollowedTrain[] =>
  useStore(useFollows(), ({ data }) => data.follows);

export function useFollowOf(run: TrainRun): FollowedTrain | undefined {
  const at = { market: useMarket().code, snapshot: useSnapshot() };
  return followOf(useFollowedTrains(), at, run);
}

export const usePermission = (): Permission =>
  useStore(useFollows().permission);
