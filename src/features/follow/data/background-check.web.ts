/** A closed page does no work. */
export function defineBackgroundCheck(): void {}
