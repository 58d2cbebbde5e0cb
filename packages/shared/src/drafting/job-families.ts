export interface JobFamily {
  /** Tested against a folded title. The first family that matches wins, so narrow ones come first. */
  titles: RegExp;
  /** Completes "You will …". */
  purpose: string;
  duties: string[];
  qualities: string[];
}

export const ANY_JOB: JobFamily = {
  titles: /./,
  purpose: 'take charge of your own area of work and help the team reach its goals',
  duties: [
    'Plan your work and see it through to the end',
    'Work with colleagues across the company on shared goals',
    'Keep others informed of progress and problems',
    'Suggest and try better ways of working',
  ],
  qualities: ['Clear communication', 'Care for the quality of your work'],
};

export const JOB_FAMILIES: JobFamily[] = [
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
    titles: /\b(?:machine learning|ml|ai|data scien\w+|research scientist)\b/,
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
    titles: /\b(?:cyber\w*|infosec|information security|security (?:engineer|analyst|architect))\b/,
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
      /\b(?:(?:mechanical|electrical|civil|manufacturing|process|hardware|structural) (?:design )?engineer)/,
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
    titles: /\b(?:technician|mechanic|electrician|maintenance|operator|machinist|welder|production)\b/,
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
  {
    titles: /\b(?:customer success|account manager|client (?:partner|services?))\b/,
    purpose: 'help customers get lasting value from what we provide',
    duties: [
      'Guide new customers through their first months',
      'Review goals and results with each account',
      'Notice risks early and act on them',
      'Manage renewals and growth',
      'Bring customers’ feedback to the team',
    ],
    qualities: ['A gift for building trust', 'Good organisation across many accounts'],
  },
  {
    titles: /\b(?:support|customer (?:service|care|experience)|call cent(?:er|re))\b/,
    purpose: 'solve customers’ problems quickly and kindly',
    duties: [
      'Answer customers’ questions and follow each one through',
      'Investigate problems and escalate them with the facts',
      'Keep help articles accurate',
      'Spot recurring issues and get their causes fixed',
      'Watch response times and satisfaction',
    ],
    qualities: ['Patience and empathy', 'Clear, friendly writing'],
  },
  {
    titles: /\b(?:retail|store|shop|cashier|sales assistant)\b/,
    purpose: 'give every customer a reason to come back',
    duties: [
      'Welcome customers and help them choose',
      'Handle payments and returns accurately',
      'Keep shelves stocked and displays tidy',
      'Receive deliveries and count stock',
      'Open and close the store safely',
    ],
    qualities: ['A welcoming manner', 'Reliability at busy times'],
  },
  {
    titles: /\b(?:sales|account executive|business develop\w+|sdr|bdr|partnerships?)\b/,
    purpose: 'win new customers by understanding what they need',
    duties: [
      'Find and qualify new opportunities',
      'Lead discovery calls and demonstrations',
      'Write proposals and negotiate agreements',
      'Keep the pipeline and forecast accurate',
      'Hand new customers over well',
    ],
    qualities: ['Good listening and clear presenting', 'Persistence and follow-through'],
  },
  {
    titles: /\b(?:writer|copywriter|editor|content|communications|pr)\b/,
    purpose: 'explain what we do in words that people want to read',
    duties: [
      'Plan, write and edit content',
      'Interview experts and check facts',
      'Keep our voice consistent',
      'Manage the publishing calendar',
      'Learn from how each piece performs',
    ],
    qualities: ['Clear, exact writing', 'Openness to editing'],
  },
  {
    titles: /\b(?:marketing|marketer|growth|seo|brand|social media)\b/,
    purpose: 'help the right people discover us and choose us',
    duties: [
      'Plan and run campaigns across channels',
      'Research customers and competitors',
      'Shape messages with product and sales colleagues',
      'Measure results and move effort to what works',
      'Manage budgets and outside partners',
    ],
    qualities: ['Creativity backed by evidence', 'Persuasive writing'],
  },
  {
    titles: /\b(?:design\w*|ux|ui|user research\w*|illustrator)\b(?! (?:developer|engineer))/,
    purpose: 'design things that people find clear and pleasant to use',
    duties: [
      'Learn what people need through research',
      'Take ideas from sketch to finished design',
      'Test designs and improve them',
      'Work with colleagues through to delivery',
      'Keep our design consistent and accessible',
    ],
    qualities: ['Work that shows how you think', 'Ease in giving and taking critique'],
  },
  {
    titles: /\b(?:product (?:manager|owner|lead|management)|(?:of|vp) product)\b|^product$/,
    purpose: 'decide what we build next and make sure that it helps customers',
    duties: [
      'Talk with customers to understand their problems',
      'Set priorities and explain the reasons',
      'Shape solutions with design and engineering',
      'Define success and measure it',
      'Coordinate launches',
    ],
    qualities: ['Sound decisions with incomplete information', 'Clear writing'],
  },
  {
    titles:
      /\b(?:project|programme|program|delivery) (?:manager|lead|coordinator)|\b(?:scrum master|agile coach|pmo)\b/,
    purpose: 'bring projects in on time and keep everyone involved informed',
    duties: [
      'Agree scope, schedule and budget',
      'Coordinate work across teams',
      'Track risks and remove obstacles',
      'Report progress honestly',
      'Review each project and apply its lessons',
    ],
    qualities: ['Strong organisation', 'Skill in settling competing priorities'],
  },
  {
    titles: /\b(?:software|developer|programmer|engineer\w*|front.?end|back.?end|full.?stack|cto)\b/,
    purpose: 'build and look after software that people rely on',
    duties: [
      'Design, build and release features',
      'Write tests and review colleagues’ code',
      'Investigate and fix problems in production',
      'Shape solutions with product and design colleagues',
      'Keep the codebase simple and documented',
    ],
    qualities: ['Care for readable, tested code', 'The ability to explain trade-offs'],
  },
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
    titles: /\b(?:warehouse|logistics|supply chain|driver|forklift|shipping|procurement|buyer|inventory)\b/,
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
      /\b(?:nurse|nursing|carer|caregiver|care (?:assistant|worker)|clinical|therapist|physician|medical|healthcare)\b/,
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
    titles: /\b(?:chef|cook|barista|waiter|waitress|bartender|kitchen|restaurant|hotel|hospitality)\b/,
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
    titles: /\b(?:office|admin\w*|assistant|receptionist|secretary)\b/,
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
    titles: /\b(?:operations|ops|coo)\b/,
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
