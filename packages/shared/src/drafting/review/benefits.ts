import type { Finding } from './finding';
import { flag, REMOVE, type Subject } from './flag';
import { has, isDenied, mentions, words } from './mentions';
import type { Sentence } from './sentences';

const LEAVE = '(?:paid )?(?:annual )?(?:holidays?|vacation|leave|pto|time off)';
const DAYS_OFF = words(
  `(\\d{1,2}|four|five|six|seven|eight) (?:days?|weeks?)'?(?: of)? (?:${LEAVE}|off)|(\\d{1,2}) (?:paid )?(?:vacation|holiday) days`,
);

/** Each pattern holds the names of one benefit, so "share options" in Settings supports "equity" in the text. */
const BENEFITS = [
  '(?<!(?:diversity,|private|racial|health|pay|internal|brand) )equity(?!,? (?:and|&) inclusion|,? inclusion| research)|(?:stock|share) options|rsus?|employee shares',
  '(?:sign(?:ing| on)|joining|welcome) bonus',
  '(?<!(?:is|be|are) a )bonus(?:es)?(?! points| if| skills| qualifications|:)|profit shar(?:e|ing)',
  'commission|ote',
  '(?:health|medical)(?: )?(?:care)?(?: )?(?:insurance|cover(?:age)?|plan|benefits)|private (?:health(?:care)?|medical)',
  'dental(?= (?:insurance|cover|plans?|benefits|care plan|and (?:vision|life|medical|health))|,|/|$)|(?<=(?:medical|health|vision)(?:,|, and| and|/)\\s?)dental',
  'life (?:insurance|assurance)',
  'pension|401\\s?(?:k|\\(k\\))|403\\s?\\(?b\\)?|retirement (?:plans?|savings)',
  `unlimited ${LEAVE}`,
  '(?:parental|maternity|paternity|family) leave',
  'sabbaticals?',
  '(?:four|4) day (?:work(?:ing)?(?: )?)?week',
  '(?<!to work (?:a )?)flexible (?:working )?(?:hours|schedule)|flexi?time',
  'company (?:car|vehicle)|car allowance',
  '(?<!(?:to|before|after) )relocation(?! (?:is )?required)',
  'visa sponsorship|sponsor (?:your |work )?visas?',
  'gym|fitness (?:membership|allowance)|wellness (?:budget|allowance|stipend)',
  '(?:free|catered) (?:daily )?(?:lunch(?:es)?|meals?|food|breakfast)|meal (?:vouchers|allowance)',
  '(?:learning|training|development|education|conference) (?:budget|allowance|stipend)|tuition',
  '(?:home office|equipment) (?:budget|allowance|stipend)',
  'child(?: )?care(?=,|\\.|$| (?:and|support|assistance|vouchers|benefits?|services|subsid\\p{L}+|allowance|costs))',
  '(?:transport|transit|travel|commuter) (?:pass|ticket|card|allowance)|free parking',
  '(?:staff|employee) discounts?',
].map(words);

const OFFERS = words(
  "we(?:'ll| will| also)? (?:offer|provide|give|cover|pay|sponsor)|you(?:'ll| will| also)? (?:also )?(?:get|receive|enjoy|have|earn)|enjoy|receives?|gets|entitled|when you (?:start|join)|eligible|comes? with|includes?|included|plus|on top|as well as|(?<=, )with an?|salary|remuneration|perks?|benefits(?=:)|generous|available(?! to work)|provided|offered|package|free|unlimited",
);
const OFFER_HEADING = words(
  "offer|benefits|perks|pay|compensation|rewards?|in it for you|you(?:'ll)? get|why join|package",
);
const IS_DUTY = words(
  'administer\\p{L}*|manag(?:e|ing)|process(?:ing)?|advis(?:e|ing)|calculat\\p{L}+|sell(?:ing)?|experience|knowledge|customers|clients|patients',
);

/** A line that is little more than a benefit's name offers it. */
const isPerk = (text: string): boolean => text.split(' ').length <= 5 && !/\p{L}\.$/u.test(text);

const promises = ({ text, heading }: Sentence): boolean =>
  has(heading, OFFER_HEADING) || ((has(text, OFFERS) || isPerk(text)) && !has(text, IS_DUTY));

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
