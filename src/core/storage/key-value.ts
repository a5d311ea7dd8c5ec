/** The part of AsyncStorage that the app uses. Either call may reject. */
export interface KeyValueStorage {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
}
