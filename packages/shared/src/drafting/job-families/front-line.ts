import type { JobFamily } from './job-family';

export const FRONT_LINE_JOBS: JobFamily[] = [
  {
    titles: /\b(?:driver|courier|chauffeur)\b/,
    purpose: 'get every load or passenger there safely and on time',
    duties: [
      'Drive planned routes safely and within the rules',
      'Check your vehicle each day and report faults',
      'Load and secure what you carry',
      'Keep trip and delivery records',
      'Represent us well at every stop',
    ],
    qualities: ['The right licence for the vehicle', 'Punctuality and courtesy'],
  },
  {
    titles: /\b(?:security (?:guard|officer)|guard|patrol)\b(?<!information security officer)/,
    purpose: 'keep people and premises safe',
    duties: [
      'Patrol the premises and watch alarms and cameras',
      'Control access and welcome visitors',
      'Respond to incidents and calm them',
      'Write clear incident reports',
      'Work with the emergency services when needed',
    ],
    qualities: ['Alertness', 'A calm, courteous manner'],
  },
  {
    titles: /\b(?:clean(?:er|ing)|housekeep\w+|janitor|custodian|room attendant)\b/,
    purpose: 'keep our spaces clean, safe and welcoming',
    duties: [
      'Clean rooms and shared areas to the agreed standard',
      'Use equipment and products safely',
      'Restock supplies and remove waste',
      'Report damage and hazards',
    ],
    qualities: ['An eye for detail', 'Reliability when working alone'],
  },
  {
    titles: /\b(?:construction|site (?:manager|supervisor|engineer)|superintendent|estimator|surveyor)\b/,
    purpose: 'help deliver building work safely, on time and on budget',
    duties: [
      'Plan the work from drawings and specifications',
      'Coordinate trades, suppliers and deliveries',
      'Keep to safety rules and building standards',
      'Track cost and progress, and raise delays early',
      'Keep the client informed through to handover',
    ],
    qualities: ['Practical knowledge of building methods', 'Firmness about safety'],
  },
  {
    titles: /\b(?:plumber|electrician|carpenter|joiner|painter|roofer|installer|fitter|hvac)\b/,
    purpose: 'do skilled work that is safe and built to last',
    duties: [
      'Install and repair to drawings and standards',
      'Find faults and explain the options',
      'Test your work and record it',
      'Look after tools and materials',
      'Leave each site safe and tidy',
    ],
    qualities: ['Training in the trade', 'Pride in a neat finish'],
  },
  {
    titles:
      /\b(?:(?:social|support|youth|case) ?worker|case manager|counsell?or|mental health|psychologist)\b/,
    purpose: 'support people to live safely and as independently as they can',
    duties: [
      'Build trust with each person and learn what matters to them',
      'Agree support plans and review them',
      'Work with families and other services',
      'Raise safeguarding concerns promptly',
      'Keep accurate, confidential notes',
    ],
    qualities: ['Empathy with clear boundaries', 'Steadiness in hard conversations'],
  },
  {
    titles: /\b(?:nursery|child ?care|preschool|early years|nanny)\b/,
    purpose: 'give children a safe, happy place to learn',
    duties: [
      'Plan and lead play and learning',
      'Help with meals, rest and personal care',
      'Observe and record each child’s progress',
      'Keep parents informed',
      'Follow safeguarding procedures',
    ],
    qualities: ['Warmth and patience', 'Constant attention to safety'],
  },
  {
    titles:
      /\b(?:receptionist|data entry|front desk|clerk)\b(?<!(?:payable|receivable|accounts|payroll|law) clerk)/,
    purpose: 'be the person whom callers, visitors and colleagues can rely on',
    duties: [
      'Handle calls, messages and requests promptly',
      'Enter information and check it for errors',
      'Keep records in order and confidential',
      'Arrange appointments and follow them up',
    ],
    qualities: ['Accuracy', 'A friendly, clear manner'],
  },
];
