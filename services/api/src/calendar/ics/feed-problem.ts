/** Why a calendar could not be read, in words for its owner. It never quotes the address or an event. */
export class FeedProblem extends Error {}

export const FEED_LIMITS = { bytes: 20 * 1024 * 1024, ms: 20_000, blocks: 20_000 } as const;

export const TOO_LARGE = 'The calendar is larger than 20 MB.';
