export interface JobFamily {
  /** Tested against a folded title. The first family that matches wins, so narrow ones come first. */
  titles: RegExp;
  /** Completes "You will …". */
  purpose: string;
  duties: string[];
  qualities: string[];
}
