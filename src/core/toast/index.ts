import { createService } from '../service';
import type { Toasts } from './toasts';

export { createToasts, type Toasts } from './toasts';

export const [ToastsProvider, useToasts] = createService<Toasts>('toasts');
