// Postings mix what they require with what they would like, often in one sentence.
import { after, before, has, words, type Mention } from './mentions';
import type { Sentence } from './sentences';

const WISH =
  'a (?:\\p{L}+ )?(?:plus|bonus|advantage)|an? (?:advantage|asset)|bonus points|(?:nice|good) to haves?|prefer(?:red|able|ence)?|desir(?:able|ed)|advantageous|beneficial|helpful|welcome|optional|encouraged';
const WISHES = words(WISH);
const DEMANDS = words('required|requirements?|must|essential|minimum|mandatory');
const OPENS_WISH = words(`(?:ideally|preferably)(?=,?(?: \\S+){0,4} $)|(?:${WISH})(?=[^,;()]*$)`);
/** Where a sentence turns to another requirement. */
const NEXT_REQUIREMENT =
  /;|\((?!\W*(?:strongly |highly )?(?:prefer|desir|nice|optional))|\s[–—-]\s(?=\S+\s)|\b(?:with|including|required|but|though|ideally|preferably|\d+\+? years|(?:master|bachelor|advanced|graduate|college)\S* degree|master['’]?s|mba|ph\.?d)\b/i;

const isWishList = (heading: string): boolean => has(heading, WISHES) && !has(heading, DEMANDS);

/** Whether any of a sentence is only wished for. */
export const hasWish = ({ text, heading }: Sentence): boolean => has(text, WISHES) || isWishList(heading);

/** In "A, B or C preferred" the wish covers the list; in "A or B, C preferred" only C. */
function wishFollows(mention: Mention): boolean {
  const [clause = ''] = after(mention)
    .replace(/\([^()]*\)(?=,?\s+(?:in|or|and|is|prefer))/g, '')
    .split(NEXT_REQUIREMENT);
  const at = clause.search(WISHES);
  if (at < 0) return false;
  const parts = clause.slice(0, at).split(',');
  const last = parts.at(-1) ?? '';
  return (
    parts.length === 1 || /^\s*(?:is |are |would be )?(?:strongly |highly )?$|\b(?:or|and|etc)\b/i.test(last)
  );
}

export function isWish(mention: Mention): boolean {
  const { heading, text } = mention.sentence;
  if (isWishList(heading) && !has(text, DEMANDS)) return true;
  const lead = before(mention)
    .split(/must have|required/i)
    .at(-1);
  return has(lead, OPENS_WISH) || wishFollows(mention);
}

const OWNER = '(?:we|our \\w+|whose \\w+|company|firm|team|founders?)';
const ABOUT_US = new RegExp(`\\b${OWNER}(?:['’]ve|\\s(?:has|have|holds?|brings?|combines?))\\b`, 'i');

/** "Our founders have PhDs" asks nothing of an applicant. */
export const isAboutEmployer = (mention: Mention): boolean => ABOUT_US.test(before(mention));

/** The notes, as a place where requirements can be read. */
export const asRequirements = (notes: string | null | undefined): Sentence[] => [
  { text: notes ?? '', block: 0, offset: 0, heading: 'Requirements', label: '', isItem: false },
];
