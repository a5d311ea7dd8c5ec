import { useStore } from 'zustand';

import { createService } from '@/core/service';
import type { Saved } from '@/core/storage/saved-store';

import type { SavedRoutes } from '../domain/saved-routes';
import type { SavedRoutesStore } from '../domain/saved-routes-store';

export const [SavedRoutesProvider, useSavedRoutesStore] =
  createService<SavedRoutesStore>('saved routes');

export const useSavedRoutes = (): Saved<SavedRoutes> =>
  useStore(useSavedRoutesStore());
