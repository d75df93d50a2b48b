/** The answers that the server computes for chat questions, before a model rewords them. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { convertNumberWords } from '../app/advice/numbers.js';
import { computeAnswer } from '../app/chat/answers.js';
import { parseQuestions } from '../app/chat/questions.js';
import { buildSummary } from '../app/chat/summary.js';
import { weekly } from './support/histories.js';
import { TODAY } from './support/server.js';

/** $43 this week and $68.80 in a full one. September had 13 coffees, 4 deliveries, 5 grocery runs. */
const transactions = [
  ...weekly(15, [1, 3, 4], 'Campus Café', 'drink', 4_50),
  ...weekly(15, [5], 'DoorDash', 'food', 21_30),
  ...weekly(15, [2], 'Trader Joe’s', 'groceries', 34_00),
].map((row, index) => ({ ...row, id: String(index), currency: 'USD' }));

const goals = [
  { id: 'laptop', name: 'Laptop', target_cents: 900_00, saved_cents: 100_00 },
  { id: 'trip', name: 'Road trip', target_cents: 400_00, saved_cents: 250_00 },
];

const summary = buildSummary(
  { profile: { weekly_limit_cents: 100_00 }, transactions, goals, tips: [] },
  TODAY,
);

function answerLastMessage(messages) {
  const question = parseQuestions(messages.map(convertNumberWords), summary).at(-1);
  return computeAnswer(summary, question)?.text;
}

/** Each key is a message, or a conversation whose messages are separated by " > ". */
const EXPECTED_ANSWERS = {
  affordability: {
    'Can I afford a $60 concert?': /^Not within your limit\. You have \$57 left.* \$3 over\.$/,
    'can i aford a forty dollar concert': /^Yes\..* \$40 would leave \$17\.$/,
    'Can I spend 57 on shoes?': /^Yes\..* leave \$0\.$/,
    'i wanna buy a $25 shirt': /^Yes\..* leave \$32\.$/,
    'is 45 too much for a haircut': /^It fits\..* leave \$12\.$/,
    'Could I buy two $30 tickets?': /^Not.* \$60 would put you \$3 over/,
    'can i afford a couple of $8 beers': /^Yes\..* \$16 would leave \$41/,
    'Is there room for a $20 dinner and a $12.50 movie?': /^Yes\..* leave \$24\.50/,
    'Can I afford a $1.2k laptop?': /\$1,143 over/,
    'Can I afford a $60 concert next week?': /^Yes\. Next week.* leave \$40/,
    'Can I afford a $700 trip in December?': /by Dec 1, set aside \$100 a week/,
    'Can I afford $12 a month for Spotify?': /^Yes\..* \$144 a year\.$/,
    'Can I afford my $80 prescription?': /^A need comes before your weekly limit/,
    'Can I still go out on Friday?': /^You have \$57 left.* Give me one price/,
  },
  status: {
    'How much do I have left?': /^You have \$57 left/,
    'How much can I spend today?': /^You have \$57 left.* \$11\.40 a day is safe\.$/,
    'did i go over last week': /^You ended \$31\.20 under your \$100 limit last week\.$/,
  },
  totals: {
    'How much went on coffee last month?':
      /^Drink, which includes coffee, came to \$58\.50 in September\.$/,
    'groceries last month?': /^Groceries came to \$170 in September\.$/,
    'hm did i spend at trader joes this week': /^Trader Joe’s came to \$34 this week\.$/,
    'How much on delivery in the past two weeks?': /^Deliveries came to \$42\.60 in the last 14/,
    'What did I spend last week?': /^All spending came to \$68\.80 last week\.$/,
    'total spent sept 7 - sept 20': /^All spending came to \$137\.60 from Sep 7 to Sep 20\.$/,
    'how much on groceries in aug and sept': /\$136 in August\..* \$170 in September\.$/,
    'How much did I spend on food and drinks last week?': /^Food and Drink came to \$34\.80/,
    'What’s my total for September, not counting groceries?': /without Groceries came to \$143\.70/,
    'How much did I spend on food in March?':
      /^I can only see the last 90 days\. Food came to \$276\.90/,
    'How much do I spend on coffee a week?': /averaged \$13\.30 a week from Jul 10 to Oct 7/,
    'how much did i spend a day last week': /averaged \$9\.83 a day/,
    'how many times did i get doordash last month': /4 purchases in September, \$85\.20 in all/,
    'what percent went to groceries last week': /49% of your spending last week: \$34 of \$68\.80/,
  },
  comparisons: {
    'am i spending more than last week': /\$43 this week so far, \$25\.80 less than the \$68\.80/,
    'groceries august vs september': /\$170 in September, \$34 more than the \$136 in August/,
    'food vs groceries last week': /^Food came to \$21\.30 last week, \$12\.70 less than Groc/,
    'compare this month to june': /^I can’t see far enough back to compare/,
  },
  rankings: {
    'What do I spend the most on?': /groceries \(\$170\), then food \(\$85\.20\)/,
    'what store do i spend the most at': /Trader Joe’s \(\$170\), then DoorDash/,
    'which day do i spend the most': /Tuesdays \(\$442\), then Fridays/,
  },
  advice: {
    'Where can I cut back?': /One fewer delivery saves \$21\.30 every two weeks/,
    'am i spending too much on coffee': /One fewer drink out saves \$4\.50 a week/,
    'should i cut back on groceries': /^That’s a need, so I wouldn’t start there/,
    'am i on track for my road trip': /^You’ve saved \$250 of \$400 for Road trip/,
  },
  'follow-ups': {
    'How much went on coffee in August? > What about groceries?': /^Groceries came to \$136 in Aug/,
    'groceries last month > and the month before?': /^Groceries came to \$136 in August\.$/,
    'how much on food last week > drinks?': /^Drink came to \$13\.50 last week\.$/,
    'can i get sushi tonight > like 18': /^Yes\..* \$18 would leave \$39\.$/,
  },
  'data that the summary excludes': {
    'How much did I spend yesterday?': /^I go by weeks.* \$43 this week\.$/,
    'how much did i spend sept 1 to sept 2': /^I go by weeks/,
    'how much on doordash on fridays last week': /\$276\.90 in the last 90 days\.$/,
    'how many deliveries last week': /^Deliveries accounted for 1 purchase last week\.$/,
    'How much have I spent at Sephora?': /^I only see totals/,
    'how much was sephora last month': /^I only see totals/,
    'what was my biggest purchase': /^I only see totals/,
    'how much did i get paid': /^I see your spending, but not your pay/,
  },
};

for (const [topic, expectedAnswers] of Object.entries(EXPECTED_ANSWERS)) {
  describe(topic, () => {
    for (const [conversation, expected] of Object.entries(expectedAnswers)) {
      test(conversation, () =>
        assert.match(answerLastMessage(conversation.split(' > ')), expected),
      );
    }
  });
}

describe('open-ended messages have no computed answer', () => {
  for (const message of [
    'should i get a credit card',
    'where can i get free food',
    'what should i do with my paycheck',
    'I left my wallet at home',
    'pizza sounds good',
  ]) {
    test(message, () => assert.equal(answerLastMessage([message]), undefined));
  }
});

test('any sequence of question words gives a well-formed answer or none', () => {
  const vocabulary = Object.values(EXPECTED_ANSWERS).flatMap(Object.keys).join(' ').split(' ');
  const anyMessage = fc
    .array(fc.constantFrom(...vocabulary), { minLength: 1, maxLength: 12 })
    .map((words) => words.join(' '));
  const isWellFormed = (messages) =>
    !/undefined|NaN|Infinity|Invalid/.test(answerLastMessage(messages) ?? '');

  fc.assert(fc.property(fc.tuple(anyMessage, anyMessage), isWellFormed), {
    seed: 6,
    numRuns: 300,
  });
});
