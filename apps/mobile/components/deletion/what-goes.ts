export const WHAT_GOES = {
  candidate:
    'Their details, files, notes, emails, answers, feedback and offers are deleted for good. Anonymous counts stay.',
  member:
    'The membership ends, and the name and email are removed for good. Past decisions stay in the history, without the name.',
};
