/** People change their minds aloud: "twelve, no wait, thirteen", "it was fifteen, not fifty". */
import { ARTICLE, ROUGHLY } from './grammar.js';
import { anywhere, claimAll, comesAfter, ending } from './spans.js';

// A lone "no" corrects a figure, a day or a shop. In "no onions" it doesn't.
// "No weight" is how Whisper may spell "no, wait".
const SECOND_THOUGHT = anywhere`
  (?:no )?(?:wait|actually|sorry|i meant?(?: to say)?|make (?:that|it)|scratch that|hold on)(?: no)?
  |no weight|(?:or )?rather|or was it|w?h?oops|correction|my bad|nope|change that to
  |(?<=\d.* )well(?= (?:, )?[$\d])
  |no(?= (?:[,$<\d]|no\b|it\b|that|at\b|from\b|an?\b))`;

const CORRECTING = ending`<correction>(?: (?:,|it|its|that|thats|was|at|from|on|${ARTICLE}))*${ROUGHLY}`;
const DENYING = ending`(?:not|no|wasnt|without|instead of)(?: (?:at|from|${ARTICLE}))*`;

export const claimCorrections = (words) => claimAll(words, SECOND_THOUGHT, 'correction');

export const isCorrection = (words, span) => comesAfter(words, span, CORRECTING);

export const isDenied = (words, span) => comesAfter(words, span, DENYING);
