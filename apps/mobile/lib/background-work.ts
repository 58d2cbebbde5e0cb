/** Hooks that run for as long as a member is signed in. */
export function useBackgroundWork(): void {}
