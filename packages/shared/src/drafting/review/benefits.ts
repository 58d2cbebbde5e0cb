import type { Finding } from './finding';
import { flag, has, isDenied, mentions, REMOVE, words, type Sentence, type Subject } from './sentences';

const LEAVE = '(?:paid )?(?:annual )?(?:holidays?|vacation|leave|pto|time off)';
const DAYS_OFF = words(
  `(\\d{1,2}|four|five|six|seven|eight) (?:days?|weeks?)'?(?: of)? (?:${LEAVE}|off)|(\\d{1,2}) (?:paid )?(?:vacation|holiday) days`,
);

/** Each pattern holds the names of one benefit, so "share options" in Settings supports "equity" in the text. */
const BENEFITS = [
  'equity(?! and inclusion|,? inclusion| research)|(?:stock|share) options|rsus?|employee shares',
  '(?:sign(?:ing| on)|joining|welcome) bonus',
  'bonus(?:es)?(?! points| if|:)|profit shar(?:e|ing)',
  'commission|ote',
  '(?:health|medical)(?: )?(?:care)?(?: )?(?:insurance|cover(?:age)?|plan|benefits)|private (?:health(?:care)?|medical)',
  'dental',
  'life (?:insurance|assurance)',
  'pension|401\\s?\\(?k\\)?|retirement (?:plan|savings)',
  `unlimited ${LEAVE}`,
  '(?:parental|maternity|paternity|family) leave',
  'sabbaticals?',
  '(?:four|4) day (?:work(?:ing)?(?: )?)?week',
  'flexible (?:working )?(?:hours|schedule)|flexi?time',
  'company (?:car|vehicle)|car allowance',
  'relocation',
  'visa sponsorship|sponsor (?:your |work )?visas?',
  'gym|fitness (?:membership|allowance)|wellness (?:budget|allowance|stipend)',
  '(?:free|catered) (?:daily )?(?:lunch(?:es)?|meals?|food|breakfast)|meal (?:vouchers|allowance)',
  '(?:learning|training|development|education|conference) (?:budget|allowance|stipend)|tuition',
  '(?:home office|equipment) (?:budget|allowance|stipend)',
  'child(?: )?care',
  '(?:transport|transit|travel|commuter) (?:pass|ticket|card|allowance)|free parking',
  '(?:staff|employee) discounts?',
].map(words);

const OFFERS = words(
  "we(?:'ll| will| also)? (?:offer|provide|give|cover|pay|sponsor)|you(?:'ll| will| also)? (?:also )?(?:get|receive|enjoy|have|earn)|enjoy|receives?|gets|entitled|when you (?:start|join)|eligible|comes? with|includes?|included|plus|on top|as well as|(?<=, )with an?|salary|remuneration|perks?|benefits(?=:)|generous|available|provided|offered|package|free|unlimited",
);
const OFFER_HEADING = words(
  "offer|benefits|perks|pay|compensation|rewards?|in it for you|you(?:'ll)? get|why join|package",
);
const IS_DUTY = words(
  'administer\\p{L}*|manag(?:e|ing)|process(?:ing)?|advis(?:e|ing)|calculat\\p{L}+|sell(?:ing)?|experience|knowledge|customers|clients|patients',
);

const promises = ({ text, heading }: Sentence): boolean =>
  has(heading, OFFER_HEADING) || (has(text, OFFERS) && !has(text, IS_DUTY));

export function checkBenefits({ sentences, facts, employer }: Subject): Finding[] {
  const backing = `${employer.benefits}\n${employer.about}\n${facts.notes ?? ''}`;
  const offered = sentences.filter(promises);
  const message = 'Neither the notes nor the company’s benefits in Settings promise this.';
  const unbacked = BENEFITS.filter((benefit) => !has(backing, benefit)).flatMap((benefit) =>
    mentions(offered, benefit),
  );
  const daysBacked = [...backing.matchAll(DAYS_OFF)].map(([, days, others]) => days ?? others);
  const wrongDays = mentions(sentences, DAYS_OFF).filter(
    ({ groups: [days, others] }) => !daysBacked.includes(days ?? others),
  );
  return [...unbacked, ...wrongDays]
    .filter((mention) => !isDenied(mention))
    .map((mention) => flag('benefits', mention, message, REMOVE));
}
