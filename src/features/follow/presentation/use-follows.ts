import { useStore } from 'zustand';

import { createService } from '@/core/service';

import type { FollowedTrain } from '../domain/followed-train';
import type { Follows } from '../domain/follows';
import type { Permission } from '../domain/notifier';

export const [FollowsProvider, useFollows] = createService<Follows>('follows');

export const useFollowedTrains = (): readonly FollowedTrain[] =>
  useStore(useFollows(), ({ data }) => data.follows);

export const usePermission = (): Permission =>
  useStore(useFollows().permission);
