import type { JobFamily } from './job-family';

export const PRODUCT_AND_SALES_JOBS: JobFamily[] = [
  {
    titles:
      /\b(?:customer success|account (?:manager|coordinator)|client (?:partner|services?|relationships?))\b/,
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
    titles: /\b(?:sales\w*|lead generation|account executive|business develop\w+|sdr|bdr|partnerships?)\b/,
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
    titles: /\b(?:marketing|marketer|growth|seo|search engine|campaigns?|brand|social media)\b/,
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
    titles:
      /\b(?:design\w*|ux|ui|user research\w*|illustrator|animator|(?:art|creative) director)\b(?! (?:developer|engineer))/,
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
    titles:
      /\b(?:software|developer|programmer|engineer\w*|front.?end|back.?end|full.?stack|tech lead|(?:solutions?|enterprise) architect|cto)\b/,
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
];
