import { useRoute } from 'expo-router';

type LinkParams = Readonly<Record<string, string | undefined>>;

/** `useLocalSearchParams` decodes twice, which turns the id "%41" into "A". */
export const useLinkParams = (): LinkParams =>
  (useRoute().params ?? {}) as LinkParams;
