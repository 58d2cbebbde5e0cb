export const OFFER_EVENT_LABELS = {
  created: 'Drafted',
  edited: 'Edited',
  approval_asked: 'Approval requested',
  approved: 'Approved',
  rejected: 'Not approved',
  approval_voided: 'Approval voided by an edit',
  countersignature_asked: 'Countersignature requested',
  countersigned: 'Countersigned',
  sent: 'Sent for signature',
  resent: 'Sent again',
  reminded: 'Reminder sent',
  extended: 'Deadline extended',
  viewed: 'Viewed',
  code_sent: 'Code emailed',
  code_confirmed: 'Emailed code confirmed',
  signed: 'Signed',
  declined: 'Declined',
  expired: 'Expired',
  withdrawn: 'Withdrawn',
  discarded: 'Discarded',
  replaced: 'Replaced by a new version',
  voided: 'Recorded as void',
} as const;
export type OfferEventKind = keyof typeof OFFER_EVENT_LABELS;
export const OFFER_EVENT_KINDS = Object.keys(OFFER_EVENT_LABELS) as OfferEventKind[];

const CANDIDATES_OWN: OfferEventKind[] = ['viewed', 'code_sent', 'code_confirmed', 'signed', 'declined'];

export function isByCandidate(kind: OfferEventKind): boolean {
  return CANDIDATES_OWN.includes(kind);
}
