import { lazy } from 'react';

/** MapLibre is the web app's largest part, and only the Map tab needs it. */
export const MapView = lazy(() => import('./map-view'));
