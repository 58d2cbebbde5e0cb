/** A browser makes none. */
export function removeAllCopies(): void {}
