/** A phone has everything in its bundle. */
export function useScriptsAhead(): void {}
