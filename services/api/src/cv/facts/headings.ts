import { fold } from '@hiring/shared/format';
import { anyOf, either, JOB_WORDS } from './patterns';

export type SectionKind =
  'experience' | 'education' | 'skills' | 'profile' | 'certificates' | 'references' | 'other';

// Headings are compared without their spaces, since designers space out the letters.
const QUALIFIER = either(`
  my key core main top relevant related selected recent additional other further previous earlier early current past
  professional work working present vocational tertiary overseas international organi[sz]ational corporate detailsof technical personal industry practical academic educational career employment job
  clinical teaching research nursing sales management legal military business computer it soft hard digital notable
  software language contact higher formal areasof summaryof weitere personliche berufliche[rs]? fachliche
  schulische[r]? akademische[r]? praktische bisherige autres? otr[oa]s outr[oa]s mes mis? minhas? principa\\w{2,3}`);
const TRAILER = either(`
  history histories summary background details information overview profile highlights record set section continued
  profession+el+e?s? profess?ional(?:es)? profissiona(?:l|is) laboral(?:es)? detrabajo detrabalho academi(?:[ck][oa]s?|ques?)
  techniques? tecnic[oa]s informatiques? informaticas? person+el+e?s? personales pessoais cles? clave relevantes?
  complementa\\w+ universita\\w+ scolaire escolar reglada initiale adicional(?:es)? linguistiques?`);

const NOUNS: [SectionKind, string][] = [
  [
    'other',
    `volunt\\w+ community\\w+ extracurricular\\w* leadership(?:experience|activities)? projects?(?:experience)?
    publications? awards? hono(?:u)?rs achievements accomplishments interests hobb(?:y|ies|ys) activities languages
    memberships? affiliations patents (?:invited)?talks presentations conferences grants portfolio links social profiles
    strengths passions declaration positionsofresponsibility opensource\\w* projekte sprachen sprachkenntnisse
    interessen ehrenamt\\w* engagement auszeichnungen publikationen veroffentlichungen projets langues loisirs
    centres?dinterets? interets benevolat vieassociative divers proyectos idiomas intereses aficiones logros premios
    publicaciones projetos interesses linguas publicacoes 项目经[历验] 语言 个人兴趣`,
  ],
  [
    'experience',
    `experiences? employe?ment work(?=history|$) career(?=history|highlights|path|progression|$) employers? professional(?=background|history) positions(?:held)?
    appointments internships? workplacements? (?:berufs|arbeits|praxis)?erfahrung(?:en)? werdegang berufspraxis
    berufstatigkeit tatigkeiten laufbahn stationen praktika parcours(?=professionnel|$) emplois? stages carriere
    experiencias? trayectoria(?!academica) historial(?=laboral|profesional|detrabajo) historico(?=profissional|detrabalho)
    antecedentes(?=laboral) atuacao empleos? practicas estagios 工作(?:经[历验]|背景) 实习经历`,
  ],
  [
    'education',
    `education(?:al)? academics? qualifications? degrees? studies schooling (?:schul|aus|berufsaus|hochschul)?bildung
    bildungs(?:weg|gang) studium schule formations? etudes diplomes? cursus scolarite parcours(?=academique|scolaire|universitaire)
    educacion formacion estudios titulacion(?:es)? datos(?=academicos) educacao formacao escolaridade habilitacoes\\w*
    教育(?:背景|经历)? 学历`,
  ],
  [
    'skills',
    `skills? competenc(?:es?|ies) expertise technologies tools techstack proficiencies abilities
    (?:edv|it|fach|pc)?kenntnisse fahigkeiten (?:kern)?kompetenzen qualifikationen fertigkeiten outils savoirfaire
    informatique atouts habilidades competencias aptitudes conocimientos conhecimentos informatica qualificacoes (?:专业|计算机)?技能`,
  ],
  [
    'certificates',
    `certifications? certificates? licen[cs]es? licensure courses coursework trainings? credentials
    (?:professional)?development (?:weiter|fort)bildung(?:en)? zertifikate zertifizierungen certificats? cursos certificaciones
    certificados certificacoes`,
  ],
  ['references', 'references? referees referenzen referencias'],
  [
    'profile',
    `summary profile objectives? aim about(?:me)? statement contacts? details information (?:kurz)?profil ubermich
    zusammenfassung kontakt(?:daten)? daten angaben apropos(?:demoi)? coordonnees objectif informations perfil resumen resumo
    sobre(?:mim?)? objetivos? contacto contato datos dados`,
  ],
];

const JOINED = '(?:(?:&|and|und|et|[ye](?=compet|habil|curso|forma|certif))\\w{3,30})?';
const HEADINGS = NOUNS.map(
  ([kind, nouns]) =>
    [kind, new RegExp(`^(?:${QUALIFIER}&?){0,3}${either(nouns)}${TRAILER}{0,2}${JOINED}$`)] as const,
);

/** Those whose words would otherwise put them under another kind. */
const EXCEPTIONS: [SectionKind, RegExp][] = [
  [
    'education',
    /^(?:(?:schulische|akademische)r?(?:werdegang|laufbahn)|academic(?:history|background|profile|details)|(?:education(?:al)?|academic)experiences?|\w{4,16}&(?:education|formation|ausbildung)|aus&weiterbildung)$/,
  ],
  [
    'profile',
    /^(?:career|professional|executive)(?:summary|profile|objective|overview)$|^summaryofqualifications?$/,
  ],
  ['experience', /^(?!volunt|leader|communit|project|academic)\w{0,14}experiences?&projects$/],
  ['skills', /^(?:key|core)qualifications$/],
  ['experience', /^(?:relevant|key)?(?:trainings?|internships?|skills)&(?:work)?experiences?$/],
];

export function headingKind(text: string): SectionKind | undefined {
  if (text.length > 70 || /[a-z][.;,]$|\d{4}/.test(text)) return undefined;
  const key = fold(text)
    // An icon font's glyph can come through as a letter.
    .replace(/^\S (?=\p{L}{6})/u, '')
    .replace(/\(.*\)$|^(?:[ivx]+|[a-h])[.)]\s/, '')
    .replace(/(?<=\w\w-?) (?:and|und|et|y|e) |[/,+]/g, '&')
    .replace(/[^\p{L}&]/gu, '')
    .replace(/&(.*)/, (_, rest: string) => `&${rest.replaceAll('&', '')}`);
  return [...EXCEPTIONS, ...HEADINGS].find(([, pattern]) => pattern.test(key))?.[0];
}

const HINTS: [SectionKind, RegExp][] = [
  [
    'other',
    anyOf(
      'volunt\\w+ involvement activities extra.?curricular awards? hono(?:u)?rs publications interests hobbies projects',
    ),
  ],
  ['experience', anyOf('experiences? employe?ment \\w*erfahrung\\w* experiencias?')],
  ['education', anyOf('education \\w*bildung formations? formacion formacao')],
  ['skills', anyOf('skills competenc\\w+ \\w*kenntnisse habilidades')],
  ['certificates', anyOf('certifications? certificates')],
];

/** For a line in no list that is set like the other headings, one telling word is enough. */
export function hintedKind(text: string): SectionKind | undefined {
  const folded = fold(text);
  if (
    /\d/.test(folded) ||
    folded.split(' ').length > 6 ||
    JOB_WORDS.test(folded.replace(/sales|marketing|software/, ''))
  )
    return undefined;
  return HINTS.find(([, words]) => words.test(folded))?.[0];
}
