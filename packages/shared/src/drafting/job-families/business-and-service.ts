import type { JobFamily } from './job-family';

export const BUSINESS_AND_SERVICE_JOBS: JobFamily[] = [
  {
    titles: /\b(?:account(?:ant|ing|s)|financ\w+|controller|bookkeeper|payroll|audit\w*|tax|treasury|cfo)\b/,
    purpose: 'keep our finances accurate and help others understand them',
    duties: [
      'Keep the books and reconcile accounts',
      'Prepare the month-end close and reports',
      'Support budgets and forecasts',
      'Maintain controls and prepare for audits',
      'Answer colleagues’ financial questions',
    ],
    qualities: ['Accuracy under deadlines', 'Integrity and discretion'],
  },
  {
    titles: /\b(?:legal|counsel|lawyer|solicitor|attorney|paralegal|compliance|privacy)\b/,
    purpose: 'give practical advice that keeps us within the law',
    duties: [
      'Draft, review and negotiate contracts',
      'Advise teams on legal and regulatory questions',
      'Keep policies and templates current',
      'Follow changes in the law',
      'Work with outside advisers',
    ],
    qualities: ['Practical judgement of risk', 'Precise, plain drafting'],
  },
  {
    titles: /\b(?:analyst|analytics|data|business intelligence|insights?)\b/,
    purpose: 'turn data into answers that help people decide',
    duties: [
      'Build and maintain reports and dashboards',
      'Investigate trends and explain what drives them',
      'Agree on clear definitions for key measures',
      'Check data quality and fix problems at the source',
      'Present findings with a recommendation',
    ],
    qualities: ['Curiosity and attention to detail', 'The ability to explain numbers simply'],
  },
  {
    titles: /\b(?:warehouse|logistics|supply chain|forklift|shipping|inventory)\b/,
    purpose: 'get the right goods to the right place on time',
    duties: [
      'Receive, check and dispatch goods',
      'Keep stock and delivery records accurate',
      'Coordinate with suppliers and carriers',
      'Resolve delays and discrepancies',
      'Follow safety procedures',
    ],
    qualities: ['Reliability and accuracy', 'A calm approach when plans change'],
  },
  {
    titles:
      /\b(?:nurse|nursing|carer|caregiver|care (?:assistant|worker)|clinical|therapist|physiotherapist|physician|doctor|dentist|dental|pharmac\w+|midwife|paramedic|pathologist|rn|lpn|medical|healthcare)\b/,
    purpose: 'give safe, respectful care to the people who depend on us',
    duties: [
      'Assess needs and follow care plans',
      'Notice changes and raise concerns promptly',
      'Keep accurate, confidential records',
      'Keep patients and families informed',
      'Work closely with the wider care team',
    ],
    qualities: ['Compassion', 'Calm judgement under pressure'],
  },
  {
    titles: /\b(?:teacher|tutor|trainer|instructor|lecturer|teaching)\b/,
    purpose: 'help every learner make progress',
    duties: [
      'Plan and teach engaging lessons',
      'Assess progress and give useful feedback',
      'Adapt to different needs',
      'Keep the learning environment safe and inclusive',
      'Develop materials with colleagues',
    ],
    qualities: ['Patience and enthusiasm for the subject', 'Clear explanation'],
  },
  {
    titles:
      /\b(?:chef|cook|barista|waiter|waitress|bartender|server|crew member|kitchen|restaurant|hotel|hospitality)\b/,
    purpose: 'make sure that guests leave glad they came',
    duties: [
      'Prepare for each service',
      'Serve to a consistent standard',
      'Follow hygiene and allergen procedures',
      'Manage stock and reduce waste',
      'Respond to guests’ requests with care',
    ],
    qualities: ['Composure during a busy service', 'Teamwork'],
  },
  {
    titles: /\b(?:office|admin\w*|assistant|secretary)\b/,
    purpose: 'keep the working day running smoothly for everyone',
    duties: [
      'Manage calendars, meetings and travel',
      'Welcome visitors and handle correspondence',
      'Keep records and documents in order',
      'Order supplies and deal with suppliers',
      'Help organise events',
    ],
    qualities: ['Excellent organisation', 'Discretion'],
  },
  {
    titles: /\b(?:operations|operating|ops|coo)\b/,
    purpose: 'make our everyday processes dependable and efficient',
    duties: [
      'Run daily operations and resolve what blocks them',
      'Map processes and simplify them',
      'Track cost, quality and timeliness',
      'Manage suppliers and tools',
      'Document how things are done',
    ],
    qualities: ['Structured problem solving', 'Follow-through'],
  },
];
