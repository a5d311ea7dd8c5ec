export { ShownTimeProvider } from './_shown-time-provider';
export { TimePanel } from './_time-panel';
export { useOpeningQuery } from './_use-opening-query';
