import type { JobFamily } from './job-family';

export const PROFESSIONAL_JOBS: JobFamily[] = [
  {
    titles:
      /\b(?:lab|laboratory|chemist|\w*biologist|histolog\w+|research associate|(?<!data |learning |ml |ai )scientist)\b/,
    purpose: 'produce results that others can trust and repeat',
    duties: [
      'Plan and run experiments and tests',
      'Analyse results and report them clearly',
      'Keep complete, traceable records',
      'Look after instruments and materials',
      'Follow safety and quality procedures',
    ],
    qualities: ['Rigour in method', 'Curiosity about unexpected results'],
  },
  {
    titles: /\b(?:learning (?:and|&) development|l&d|talent development|training (?:manager|specialist))\b/,
    purpose: 'help colleagues build the skills that their work needs',
    duties: [
      'Find out where skills fall short',
      'Design and run courses and workshops',
      'Coach managers in developing their teams',
      'Measure what training changes',
    ],
    qualities: ['Ease in front of a group', 'Clear explanation'],
  },
  {
    titles:
      /\b(?:(?:financial|wealth|mortgage|investment) (?:advis[eo]r|planner|consultant)|underwrit\w+|loan|insurance|claims)\b/,
    purpose: 'help customers make sound decisions about money and risk',
    duties: [
      'Learn each customer’s circumstances and aims',
      'Assess risk and recommend what suits them',
      'Explain terms and decisions plainly',
      'Keep complete records that meet the regulations',
    ],
    qualities: ['Integrity', 'Confidence with figures'],
  },
  {
    titles: /\b(?:procurement|purchasing|buyer|sourcing|(?:production|demand|supply|master) planner)\b/,
    purpose: 'make sure that we have what we need, on time and at a fair cost',
    duties: [
      'Forecast needs with the teams that have them',
      'Choose suppliers and agree terms',
      'Track orders and resolve shortages',
      'Review cost, quality and delivery',
    ],
    qualities: ['Skill in negotiating', 'Confidence with figures'],
  },
  {
    titles: /\b(?:property|real estate|lettings?|leasing|facilities)\b(?<!intellectual property)/,
    purpose: 'look after properties and the people who use them',
    duties: [
      'Be the first contact for owners and occupants',
      'Arrange viewings, inspections and repairs',
      'Keep agreements and safety records up to date',
      'Manage contractors and costs',
    ],
    qualities: ['Good organisation', 'Tact in settling disputes'],
  },
  {
    titles: /\b(?:fundrais\w+|philanthropy|grants?|donor|major gifts)\b/,
    purpose: 'raise the money that our work depends on',
    duties: [
      'Find and approach likely supporters',
      'Write appeals and funding applications',
      'Thank supporters and show what their help achieved',
      'Keep records and report on income',
    ],
    qualities: ['A gift for building relationships', 'Persuasive writing'],
  },
  {
    titles: /\bevents?\b/,
    purpose: 'run events that people are glad to have attended',
    duties: [
      'Plan each event’s programme, budget and schedule',
      'Book and brief venues and suppliers',
      'Manage invitations and registration',
      'Run the day, and review it afterwards',
    ],
    qualities: ['An eye for detail', 'Calm when plans change'],
  },
];
