import type { JobFamily } from './job-family';

export const SPECIALIST_JOBS: JobFamily[] = [
  {
    titles: /\b(?:recruit\w*|talent|sourcer)\b/,
    purpose: 'find the people we need and give every applicant a fair, well-run process',
    duties: [
      'Agree with hiring managers what each role needs',
      'Find and approach candidates',
      'Run structured interviews and gather feedback',
      'Keep candidates informed from first contact to offer',
      'Track the funnel and improve its weak points',
    ],
    qualities: ['Sound, fair judgement of people’s skills', 'Prompt and considerate communication'],
  },
  {
    titles: /\b(?:hr|human resources|people)\b/,
    purpose: 'help colleagues and their managers do their best work',
    duties: [
      'Advise managers and employees on people matters',
      'Run onboarding, reviews and departures',
      'Keep policies and records accurate and lawful',
      'Handle concerns fairly and in confidence',
      'Turn employee feedback into improvements',
    ],
    qualities: ['Discretion with sensitive information', 'A working knowledge of employment practice'],
  },
  {
    titles: /\b(?:machine learning|ml|ai|data scien\w+)\b/,
    purpose: 'build models that answer real questions and hold up in use',
    duties: [
      'Frame business problems as questions that data can answer',
      'Build, evaluate and monitor models',
      'Design experiments and interpret their results',
      'Work with engineers to bring models into production',
      'Explain findings and their limits',
    ],
    qualities: ['A firm grasp of statistics', 'Honesty about what the data does not show'],
  },
  {
    titles: /\b(?:data|analytics|bi) engineer/,
    purpose: 'make our data reliable and easy to use',
    duties: [
      'Build and run data pipelines',
      'Model data for analysis and reporting',
      'Test and monitor data quality',
      'Document sources and definitions',
      'Keep access to data safe and costs in check',
    ],
    qualities: ['Care for correctness', 'An interest in how the data is used'],
  },
  {
    titles:
      /\b(?:cyber\w*|infosec|information security|security (?:engineer|analyst|architect|specialist))\b/,
    purpose: 'protect our systems and the data that people trust us with',
    duties: [
      'Assess risks and agree how to reduce them',
      'Monitor for threats and respond to incidents',
      'Review designs and changes for weaknesses',
      'Help colleagues work securely',
      'Prepare evidence for audits',
    ],
    qualities: ['Calm judgement during incidents', 'The ability to explain risk plainly'],
  },
  {
    titles: /\b(?:devops|sre|reliability|platform|infrastructure|cloud)\b/,
    purpose: 'keep our services dependable and make releasing them routine',
    duties: [
      'Build and maintain infrastructure as code',
      'Improve build and release pipelines',
      'Monitor services and resolve incidents',
      'Automate repeated manual work',
      'Plan capacity, backups and recovery',
    ],
    qualities: ['A methodical way of finding faults', 'Clear technical writing'],
  },
  {
    titles: /\b(?:qa|tester|test (?:engineer|analyst|automation)|quality assurance|sdet)\b/,
    purpose: 'help the team release work that it can trust',
    duties: [
      'Plan tests around the risks of each change',
      'Write and maintain automated tests',
      'Explore the product as its users would',
      'Report faults so that they are easy to reproduce',
      'Help prevent faults from recurring',
    ],
    qualities: ['Curiosity about how things fail', 'Tact in giving feedback'],
  },
  {
    titles: /\b(?:it|help ?desk|service desk|sysadmin|systems? administrator|network)\b/,
    purpose: 'keep colleagues’ devices, accounts and networks working',
    duties: [
      'Resolve colleagues’ technical problems',
      'Set up devices, accounts and access',
      'Keep systems patched and backed up',
      'Maintain the equipment inventory',
      'Write guides for common questions',
    ],
    qualities: ['Patience in explaining technology', 'Orderly troubleshooting'],
  },
  {
    titles:
      /\b(?:(?:mechanical|electrical|civil|manufacturing|process|hardware|structural|chemical|quality|industrial|aerospace|environmental|controls|field|project|design) (?:design )?engineer)/,
    purpose: 'take designs from first requirements to safe, working results',
    duties: [
      'Turn requirements into designs and specifications',
      'Check designs by calculation and testing',
      'Work with suppliers and production',
      'Find the causes of failures and correct them',
      'Keep drawings and records up to standard',
    ],
    qualities: ['Rigour about safety', 'Practical problem solving'],
  },
  {
    titles: /\b(?:technician|mechanic|maintenance|operator|machinist|welder|production)\b/,
    purpose: 'keep equipment and production running safely',
    duties: [
      'Set up, operate and inspect equipment',
      'Diagnose and repair faults',
      'Carry out planned maintenance',
      'Follow safety and quality procedures',
      'Record the work done and hand over clearly',
    ],
    qualities: ['A safety-first habit', 'Care with tools and materials'],
  },
];
