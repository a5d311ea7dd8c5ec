import type { FeedFailure } from '@train-timetable-map/timetable';

import type { UpdateStage } from '../repository/repository-deps';

/** Where the work of getting a timetable stands. */
export type UpdateState =
  | {
      readonly status: 'loading';
      readonly stage: UpdateStage;
      /** From 0 to 1 within the stage, or null if unknown. */
      readonly share: number | null;
      /** Whether the user has been asked about this download, and agreed. */
      readonly agreed?: boolean;
    }
  | { readonly status: 'asking'; readonly bytes: number }
  | { readonly status: 'removed' }
  | { readonly status: 'failed'; readonly failure: FeedFailure };
