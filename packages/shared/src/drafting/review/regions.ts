import { fold } from '../../format';
import { COUNTRY_NAMES } from '../../requisitions';

export const STATE_CODES =
  'AL AK AZ AR CA CO CT DC DE FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY ON BC AB QC NSW VIC QLD';

const STATES = `Alabama, Alaska, Arizona, Arkansas, California, Colorado, Connecticut, Delaware, Florida, Hawaii, Idaho,
  Illinois, Indiana, Iowa, Kansas, Kentucky, Louisiana, Maine, Maryland, Massachusetts, Michigan, Minnesota,
  Mississippi, Missouri, Montana, Nebraska, Nevada, New Hampshire, New Jersey, New Mexico, North Carolina,
  North Dakota, Ohio, Oklahoma, Oregon, Pennsylvania, Rhode Island, South Carolina, South Dakota, Tennessee, Texas,
  Utah, Vermont, Virginia, West Virginia, Wisconsin, Wyoming, Ontario, British Columbia, Alberta`;
const OTHERS = `US, USA, U.S, UK, UAE, England, Scotland, Wales, Czech Republic, Turkey, Europe, EU, EMEA, APAC, LATAM,
  America, North America, Latin America, Asia, Africa, Middle East, East Coast, West Coast`;

/** Places that hold many cities. With no gazetteer, the checks cannot tell which. */
export const REGIONS = [...Object.values(COUNTRY_NAMES), ...`${STATES}, ${OTHERS}`.split(/,\s+/)];

const CITY_STATES = /Singapore|Luxembourg|Monaco|Hong Kong|Gibraltar/;
const FOLDED = new Set(
  [...REGIONS, ...STATE_CODES.split(' ')].filter((name) => !CITY_STATES.test(name)).map(fold),
);

export const isRegion = (name: string): boolean =>
  FOLDED.has(fold(name).trim()) ||
  FOLDED.has(
    fold(name)
      .trim()
      .replace(/^(?:the|(?:north|south|east|west){1,2}(?:ern)?|central) /, ''),
  );
