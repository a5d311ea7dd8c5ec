/** Whether the app is in front, and whether the device has a connection. */
export interface AppStatus {
  readonly isForeground: () => boolean;
  /** True unless the device knows that it has none. */
  readonly isOnline: () => boolean;
  /** False unless the device knows that it is on mobile data. */
  readonly isMetered: () => boolean;
  /** Returns the function that ends the subscription. */
  readonly subscribe: (onChange: () => void) => () => void;
}
