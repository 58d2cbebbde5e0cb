import { LOCKOUT_MESSAGES, type Lockout } from '@hiring/shared/accounts';
import { Refusal } from '@hiring/shared/api';

export function lockedOut(reason: Lockout): Refusal {
  return new Refusal(403, reason, LOCKOUT_MESSAGES[reason], { reason });
}

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'Sign in to continue.');
}
