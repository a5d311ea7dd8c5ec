import { useStore } from 'zustand';

import { createService } from '@/core/service';

import type { FollowedTrain } from '../domain/followed-train';
import type { Follows } from '../domain/follows';

export const [FollowsProvider, useFollows] = createService<Follows>('follows');

export const useFollowedTrains = (): readonly FollowedTrain[] =>
  useStore(useFollows(), ({ data }) => data.follows);

export const useIsDenied = (): boolean =>
  useStore(useFollows().permission) === 'denied';
