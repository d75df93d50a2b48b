/** Classifies a question by keywords. A question without an intent is left to the model. */

const hasPrice = ({ price }) => Boolean(price);
const hasKnownSubject = ({ subject }) => Boolean(subject?.matches);
const hasNoSubject = (question) => !hasKnownSubject(question);

/** `[intent, pattern, condition?]`, in order of precedence. Open-ended questions have no intent. */
const INTENT_RULES = [
  [
    undefined,
    /\bwhat should i do with\b|\bhow (?:(?:can|do) i|to) (?:earn|make)\b|\bwhats a good\b/,
  ],
  [
    'status',
    /\bhow much (?:more )?(?:can|should) i (?:still )?spend\b(?!.*\b(?:finals|term|quarter|semester)\b)/,
  ],

  [
    'afford',
    /\bafford\b|\b(?:ok|okay) to (?:buy|spend)\b|\b(?:enough|room|(?:enough|have) money) for\b/,
  ],
  ['afford', /\b(?:want to|wanna|thinking (?:of|about)|if i) (?:buy|get|spend|order)/, hasPrice],
  [
    'afford',
    /\btoo much\b|\b(?:put me|go|be) over\b|\bin (?:my|the) budget\b|\benough\b/,
    hasPrice,
  ],
  [
    'afford',
    /(?<!(?:what|where|when|how) )\b(?:can|could) i (?:still )?(?:spend|go out|eat out)\b/,
  ],
  [
    'afford',
    /(?<!(?:what|where|when|how) )\b(?:can|could|should) i (?:still )?(?:buy|get|spend|go|swing|order|pay)\b/,
    (question) => hasPrice(question) || hasKnownSubject(question),
  ],

  ['owed', /\bowes? me\b|\bowed\b|\b(?:pay|paid) me back\b/],
  ['mealPlan', /\bmeal plan\b|\bdining dollars\b|\bswipes\b/],
  ['runway', /\brunway\b|\b(?:until|till|through|to) finals\b|\brun out\b/],
  [
    'runway',
    /\bmoney (?:going to |gonna )?last\b(?! week| month)|\b(?:end|rest) of the (?:term|quarter|semester)\b/,
  ],
  ['income', /\b(?:get|got) paid\b|\bi (?:make|made|earn|earned)\b(?! (?:it|an?|my|coffee))/],
  [
    'income',
    /\bmy (?:income|paycheck|(?:bank |account )?balance)\b|\bin my (?:bank|account|checking)\b/,
    hasNoSubject,
  ],

  [
    'cutBack',
    /\bcut (?:back|down|out)\b|\bspend less\b|\b(?:how|where) (?:(?:can|could|do) i|to) save\b(?! (?:up )?for)/,
  ],
  [
    'cutBack',
    /\b(?:stop(?:ped)?|quit|skip(?:ped)?|too much|overspending|do about)\b/,
    hasKnownSubject,
  ],
  ['cutBack', /\bwhat (?:can|could|should) i cut\b|\bwast(?:e|ing)\b|\bways to save\b/],
  ['goals', /\bgoals?\b|\bhave i saved\b|\bneed to save\b/],
  ['goals', /./, ({ goalId }) => Boolean(goalId)],
  ['subscriptions', /\bsubscriptions?\b/],
  ['bills', /\bbills\b|\bnext bill\b|\b(?:rent|bill|whats|anything) due\b/],

  [
    'singlePurchase',
    /\b(?:biggest|largest|most expensive|last|latest) (?:purchase|transaction|thing)|\bwhat did i buy\b/,
  ],
  [
    'topMerchants',
    /\b(?:stores?|shops?|places?|merchants?)\b.*\bmost\b|\btop (?:\d+ )?(?:store|shop|place|merchant)/,
  ],
  ['topWeekdays', /\b(?:what|which) (?:week)?days?\b.*\bmost\b|\bmost expensive day\b/],
  ['topWeeks', /\b(?:what|which) week\b.*\bmost\b|\b(?:most expensive|biggest|worst) week\b/],
  [
    'topCategories',
    /\b(?:biggest|top|largest) (?:\d+ )?(?:categor|expense|spending)|\bbreak ?down\b|\bby category\b|\bsummar(?:y|ize)\b/,
  ],
  [
    'topCategories',
    /\bspen(?:d|ding|t) (?:the )?most\b|\bwhere.* money (?:go|went)|\bwhy am i .*broke\b/,
  ],

  [
    'status',
    /\bon track\b|(?<!\bi )\bleft\b|\bremaining\b|\b(?:over|under) (?:my )?(?:\w+ )?(?:budget|limit)\b/,
  ],
  [
    'status',
    /\bam i (?:doing|overspending|over)\b|\b(?:go|went) over\b|\bhow(?:s| is| was) my week\b|\bhow did i do\b/,
  ],
  ['status', /\bwhat(?:s| is) my (?:\w+ )?(?:budget|limit)\b|\bsafe to spend\b/],

  [
    'compare',
    /\bcompared?\b|\b(?:vs|versus)\b|\b(?:spen(?:d|ding|t)|how much) (?:more|less)\b|\b(?:going|gone|go|went) (?:up|down)\b/,
  ],
  ['count', /\bhow (?:many|often)\b/, hasKnownSubject],
  ['share', /\b(?:percent|percentage|share|fraction)\b/, hasKnownSubject],
  [
    'total',
    /\bhow much (?!does|is|would|will|should|do (?!i\b)).*\b(?:spen[dt]|spending|went|go|goes|gone|cost|paid|pay|was|on|at)\b/,
  ],
  ['total', /\bwhat (?:did|have|do) i spen[dt]\b/],
  ['total', /\btotal\b|\bmy average\b/, (question) => !hasPrice(question)],
  ['total', /\b(?:whats|what is|what was|show(?: me)?) my (?:\w+ )?spending\b/],
];

/** `text` is folded, and `question` holds the fields that were already parsed from it. */
export const classifyIntent = (text, question) =>
  INTENT_RULES.find(
    ([, pattern, condition]) => pattern.test(text) && (!condition || condition(question)),
  )?.[0];
