import type { EducationLevel } from '@hiring/shared/terms';
import { anyOf } from './patterns';

interface Degree {
  level: EducationLevel;
  /** Names a degree wherever it stands. */
  plain: RegExp;
  /** Names one only under an education heading. */
  loose: RegExp;
  /** Short forms, in their own letter case, which elsewhere are states, products and words. */
  short?: RegExp;
}

const initials = (forms: string): RegExp => new RegExp(`(?<![\\p{L}.])(?:${forms})\\.?(?![\\p{L}&])`, 'u');

const DEGREES: Degree[] = [
  {
    level: 'doctorate',
    plain:
      anyOf(`ph\\.?\\s?d d\\.?phil doctorate doctoral_degree doctor_of juris_doctor ed\\.d psy\\.?d pharm\\.?d doctorat doctorado
      doutorado doutoramento dr\\.?[_-]?\\s?(?:rer|ing|phil|med|jur|sc)`),
    loose: anyOf('promotion(?!\\s\\d) doktor(?:at|grad)? docteure? doctora?_en doutora?_em edd dnp dds dvm'),
    short: initials('M\\.D|J\\.D|^MD|^JD|博士'),
  },
  {
    level: 'master',
    plain:
      anyOf(`master['’]?s?_(?:of|in|degree|en|de|em|universitario|oficial|[12]) m\\.?\\s?sc m\\.?b\\.?a emba m\\.?\\s?eng m\\.?\\s?tech
      m\\.?phil ll\\.?m maestria mestrado mastere dipl(?:om|\\.)-\\s?\\w+ diplome_d.ingenieur bac\\s?\\+\\s?[56] masterabschluss masterstudi\\w+`),
    loose:
      anyOf(`master['’]?s? magister mestre maitrise dess dea staatsexamen diplom mres msci mfa mph mpa msn msw mca m\\.?com m\\.ed march(?=_in)
      mchem mmath mphys mpharm (?:cycle|ecole)_(?:d.)?ingenieurs? laurea_magistrale ingenier[oa]_superior`),
    short: initials('M\\.? ?[SA]|M\\.E|MEd|MSE|M2|硕士'),
  },
  {
    level: 'bachelor',
    plain:
      anyOf(`bachelor\\w* b\\.?\\s?sc b\\.?\\s?eng b\\.?\\s?tech b\\.?b\\.?a ll\\.?b b\\.?f\\.?a b\\.?com licenciatura licenciad[oa]_e[nm]
      bacharel(?:ado)? baccalaureat_(?:en|es_(?:arts|sciences)) titulo_(?:universitario|de_grado) grado_en graduad[oa]_e[nm] (?:ba|bs)_\\(?hons undergraduate_degree bac\\s?\\+\\s?[34] licence_(?:en|pro\\w*|[123]) hono(?:u)?rs_degree`),
    loose:
      anyOf(`licence (?:lic|ing)\\._en ingenier[oa]_(?:en|de) graduacao diplomatura diplomad[oa]_en tecnolog[oa] (?:ensino|curso)_superior ingenieria engenharia pregrado
      bsn bsw bca basc bsba bs[ecm][es] b\\.?arch b\\.ed b\\.?des b\\.?bus bmus mbbs (?:university|first.class)_degree degree_(?:in|with) baccalaureate_(?:in|degree)
      pgce pgdip postgraduate_(?:diploma|certificate) pos.?graduacao`),
    short: initials('B\\.? ?[SAE]|A\\.B|S\\.B|BEd|BSE|BUT|学士|本科'),
  },
  {
    level: 'secondary',
    plain:
      anyOf(`high_?school(?:_diploma) (?:fach)?abitur \\w*hochschulreife bachillerato baccalaureat ensino_(?:medio|secundario) a.levels gcses?
      associate['’]?s?_(?:degree|of|in)`),
    loose:
      anyOf(`high_?school secondary ged diploma diplome hnd hnc btec nvq apprenticeship associate matura mittlere_reife
      (?:real|haupt)schul\\w+ gymnasium (?:berufs)?ausbildung_(?:zu[mr]|als) ihk bac bts dut cap bep lycee bachiller eso secundaria
      preparatoria grado_(?:medio|superior) tecnic[oa] formacion_profesional h\\.?s\\.?c s\\.?s\\.?l?\\.?c 1[02](?:th|_pass\\w*) 10\\s?\\+\\s?2 i\\.?t\\.?i matric\\w* intermediate
      gce [ao].?.?levels? spm stpm hkcee hkale hkdse leaving_certificate highers`),
  },
];

/** Phrases that hold a degree's word and are none, or are a lower one. */
const LOOKALIKES = new RegExp(
  anyOf(`(?:scrum|web|head|quarter|dungeon)\\s?master master\\s?(?:class|data|plan|electrician|plumber|trainer|card)\\w*
    post.?doc\\w* driv\\w+_licen[cs]e bachelor_professional
    ms_(?:office|excel|word|project|access|sql|teams|powerpoint|outlook|dynamics|windows)`).source,
  'g',
);
const BELOW_BACHELOR = anyOf(
  "associate['’]?s?_(?:degree|of) foundation_degree grado_(?:medio|superior) ciclo_formativo (?:curso_)?tecnic[oa]_(?:superior|em|en)",
);

/** The highest degree that a line names. */
export function degreeIn(
  { text, folded }: { text: string; folded: string },
  underHeading: boolean,
): EducationLevel | undefined {
  const words = folded.replace(LOOKALIKES, ' ');
  // "Boston, MA" is a place, and "MS Office" a product.
  const cased = text.replace(
    /(?<=\p{L}, ?)(?:M[AS]|B[AE])\b(?! (?:in|of|\(Hons|\p{Lu}\p{Ll}))|\bM\.?S\.?[ -]?(?:Office|OFFICE|Excel|EXCEL|Word|WORD|Project|Access|SQL|DOS|Dos|Windows|\.Net)|(?<=[/–-] ?)(?:BA|MS|MA)(?=$|\t|,|\))/gu,
    '',
  );
  const level = DEGREES.find(
    ({ plain, loose, short }) =>
      plain.test(words) || (underHeading && (loose.test(words) || short?.test(cased))),
  )?.level;
  return level === 'bachelor' && BELOW_BACHELOR.test(words) && !/bachelor/.test(words) ? 'secondary' : level;
}
