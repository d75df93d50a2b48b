/** The language stand-in's advice and chat replies, which quote the facts in the prompt. */

const GREETING = /^\W*(?:hi|hey|hello|yo|help|what can you do)\W*$/i;
const THANKS = /^\W*(?:thanks|thank you|thx|ty)\b/i;
const STOP_WORDS = new Set(
  'about does from have much should that this week what when where will with your'.split(' '),
);

function getSectionLines(prompt, heading) {
  const section = prompt.split('\n\n## ').find((each) => each.startsWith(heading));
  return section?.split('\n').slice(1) ?? [];
}

const extractKeywords = (text) =>
  (text.toLowerCase().match(/[a-z]{4,}/g) ?? []).filter((word) => !STOP_WORDS.has(word));

/** The bill or tip in `summary` that shares the most keywords with `question`, if any does. */
function findRelevantLine(summary, question) {
  const keywords = extractKeywords(question);
  const countMatches = (line) =>
    keywords.filter((word) => extractKeywords(line).includes(word)).length;
  return [...getSectionLines(summary, 'Bills'), ...getSectionLines(summary, 'Campus tips')]
    .filter((line) => countMatches(line) > 0)
    .sort((a, b) => countMatches(b) - countMatches(a))[0];
}

function createChatReply(summary, question) {
  if (GREETING.test(question)) return 'Hi! Ask me what you’ve spent, or what you can afford.';
  if (THANKS.test(question)) return 'Any time!';

  const [answer] = getSectionLines(question, 'The correct answer');
  const [advice] = getSectionLines(question, 'The advice');
  const weekLines = getSectionLines(summary, 'This week').slice(1, 4);
  return (
    answer ??
    advice ??
    findRelevantLine(summary, question) ??
    `Your figures don’t cover that, but here’s where you stand. ${weekLines.join('. ')}.`
  );
}

export function createAdviceReply({ messages, response_format }) {
  if (response_format) return '{}';
  const [instructions, last] = [messages[0].content, messages.at(-1).content];
  return instructions.startsWith('Reword')
    ? last.replace('Note: ', '')
    : createChatReply(instructions, last);
}
