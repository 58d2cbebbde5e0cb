import { EMPLOYMENT_LABELS, PAY_PERIOD_LABELS, WORKPLACE_LABELS } from '../terms';
import type { EducationLevel, EmploymentType, PayPeriod, Workplace } from '../terms';
import type { Language } from './facts';

/** Everything in a posting that code writes rather than the model. */
export interface Phrases {
  headings: Record<'role' | 'duties' | 'profile' | 'terms' | 'benefits' | 'about' | 'equal', string>;
  labels: Record<'pay' | 'location' | 'workplace' | 'employment' | 'skills', string>;
  from: string;
  upTo: string;
  years: (count: number) => string;
  education: Record<Exclude<EducationLevel, 'none'>, string>;
  period: Record<PayPeriod, string>;
  workplace: Record<Workplace, string>;
  employment: Record<EmploymentType, string>;
}

export const PHRASES: Record<Language, Phrases> = {
  en: {
    headings: {
      role: 'About the role',
      duties: 'What you’ll do',
      profile: 'What you’ll bring',
      terms: 'Pay and place',
      benefits: 'What we offer',
      about: 'About us',
      equal: 'Equal opportunity',
    },
    labels: {
      pay: 'Pay',
      location: 'Location',
      workplace: 'Workplace',
      employment: 'Employment',
      skills: 'Skills',
    },
    from: 'from',
    upTo: 'up to',
    years: (count) => `At least ${count} ${count === 1 ? 'year' : 'years'} of relevant experience`,
    education: {
      secondary: 'A secondary school diploma',
      bachelor: 'A bachelor’s degree',
      master: 'A master’s degree',
      doctorate: 'A doctorate',
    },
    period: PAY_PERIOD_LABELS,
    workplace: WORKPLACE_LABELS,
    employment: EMPLOYMENT_LABELS,
  },
  de: {
    headings: {
      role: 'Die Stelle',
      duties: 'Aufgaben',
      profile: 'Profil',
      terms: 'Gehalt und Arbeitsort',
      benefits: 'Was wir bieten',
      about: 'Über uns',
      equal: 'Chancengleichheit',
    },
    labels: {
      pay: 'Gehalt',
      location: 'Standort',
      workplace: 'Arbeitsmodell',
      employment: 'Anstellung',
      skills: 'Kenntnisse',
    },
    from: 'ab',
    upTo: 'bis zu',
    years: (count) => `Mindestens ${count} ${count === 1 ? 'Jahr' : 'Jahre'} einschlägige Berufserfahrung`,
    education: {
      secondary: 'Schulabschluss',
      bachelor: 'Bachelorabschluss',
      master: 'Masterabschluss',
      doctorate: 'Doktortitel',
    },
    period: { year: 'pro Jahr', month: 'pro Monat', hour: 'pro Stunde' },
    workplace: { on_site: 'Vor Ort', hybrid: 'Hybrid', remote: 'Remote' },
    employment: { full_time: 'Vollzeit', part_time: 'Teilzeit', contract: 'Auf Vertragsbasis' },
  },
  fr: {
    headings: {
      role: 'Le poste',
      duties: 'Vos missions',
      profile: 'Votre profil',
      terms: 'Rémunération et lieu',
      benefits: 'Nos avantages',
      about: 'À propos de nous',
      equal: 'Égalité des chances',
    },
    labels: {
      pay: 'Salaire',
      location: 'Lieu',
      workplace: 'Mode de travail',
      employment: 'Contrat',
      skills: 'Compétences',
    },
    from: 'à partir de',
    upTo: 'jusqu’à',
    years: (count) => `Au moins ${count} ${count === 1 ? 'an' : 'ans'} d’expérience pertinente`,
    education: {
      secondary: 'Un diplôme d’études secondaires',
      bachelor: 'Un diplôme de licence',
      master: 'Un diplôme de master',
      doctorate: 'Un doctorat',
    },
    period: { year: 'par an', month: 'par mois', hour: 'par heure' },
    workplace: { on_site: 'Sur site', hybrid: 'Hybride', remote: 'À distance' },
    employment: { full_time: 'Temps plein', part_time: 'Temps partiel', contract: 'Mission' },
  },
  es: {
    headings: {
      role: 'El puesto',
      duties: 'Funciones',
      profile: 'Requisitos',
      terms: 'Salario y lugar',
      benefits: 'Qué ofrecemos',
      about: 'Sobre nosotros',
      equal: 'Igualdad de oportunidades',
    },
    labels: {
      pay: 'Salario',
      location: 'Ubicación',
      workplace: 'Modalidad',
      employment: 'Jornada',
      skills: 'Conocimientos',
    },
    from: 'desde',
    upTo: 'hasta',
    years: (count) => `Al menos ${count} ${count === 1 ? 'año' : 'años'} de experiencia relevante`,
    education: {
      secondary: 'Educación secundaria',
      bachelor: 'Grado universitario',
      master: 'Título de máster',
      doctorate: 'Doctorado',
    },
    period: { year: 'al año', month: 'al mes', hour: 'por hora' },
    workplace: { on_site: 'Presencial', hybrid: 'Híbrido', remote: 'En remoto' },
    employment: { full_time: 'Tiempo completo', part_time: 'Tiempo parcial', contract: 'Por proyecto' },
  },
  pt: {
    headings: {
      role: 'A função',
      duties: 'Responsabilidades',
      profile: 'Requisitos',
      terms: 'Salário e local',
      benefits: 'O que oferecemos',
      about: 'Sobre nós',
      equal: 'Igualdade de oportunidades',
    },
    labels: {
      pay: 'Salário',
      location: 'Local',
      workplace: 'Regime',
      employment: 'Horário',
      skills: 'Competências',
    },
    from: 'a partir de',
    upTo: 'até',
    years: (count) => `Pelo menos ${count} ${count === 1 ? 'ano' : 'anos'} de experiência relevante`,
    education: {
      secondary: 'Ensino secundário',
      bachelor: 'Licenciatura',
      master: 'Mestrado',
      doctorate: 'Doutoramento',
    },
    period: { year: 'por ano', month: 'por mês', hour: 'por hora' },
    workplace: { on_site: 'Presencial', hybrid: 'Híbrido', remote: 'Remoto' },
    employment: { full_time: 'Tempo inteiro', part_time: 'Tempo parcial', contract: 'Prestação de serviços' },
  },
  nl: {
    headings: {
      role: 'De functie',
      duties: 'Taken',
      profile: 'Profiel',
      terms: 'Salaris en werkplek',
      benefits: 'Wat wij bieden',
      about: 'Over ons',
      equal: 'Gelijke kansen',
    },
    labels: {
      pay: 'Salaris',
      location: 'Locatie',
      workplace: 'Werkvorm',
      employment: 'Dienstverband',
      skills: 'Vaardigheden',
    },
    from: 'vanaf',
    upTo: 'maximaal',
    years: (count) => `Minimaal ${count} jaar relevante werkervaring`,
    education: {
      secondary: 'Een middelbareschooldiploma',
      bachelor: 'Een bachelordiploma',
      master: 'Een masterdiploma',
      doctorate: 'Een doctoraat',
    },
    period: { year: 'per jaar', month: 'per maand', hour: 'per uur' },
    workplace: { on_site: 'Op locatie', hybrid: 'Hybride', remote: 'Op afstand' },
    employment: { full_time: 'Voltijd', part_time: 'Deeltijd', contract: 'Op opdrachtbasis' },
  },
};

/** The language whose headings a posting uses, so that a fix is written in it too. */
export function languageOf(headings: string[]): Language {
  const hits = (language: Language): number =>
    Object.values(PHRASES[language].headings).filter((name) => headings.includes(name)).length;
  return (Object.keys(PHRASES) as Language[]).reduce((best, next) => (hits(next) > hits(best) ? next : best));
}

/** One phrase in every language, as a pattern's alternatives. */
export function inAnyLanguage(pick: (phrases: Phrases) => string): string {
  return [...new Set(Object.values(PHRASES).map(pick))].join('|');
}
