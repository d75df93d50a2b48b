/** Asking a question. It is stored only with its reply, so a failure leaves nothing to undo. */
import { randomUUID } from 'node:crypto';
import { recheck } from '@quarterjar/rules/advice/findings';
import { QUESTIONS_A_DAY } from '@quarterjar/rules/schemas/advice';
import { loadAdviceBook } from '../advice/queries.js';
import { notFound, signedOut } from '../core/errors.js';
import { defineDailyLimit } from '../core/limits.js';
import { findReply, recentMessages } from './queries.js';
import { writeReply } from './reply.js';
import { buildSummary } from './summary.js';

export const questionLimit = defineDailyLimit({
  name: 'chat',
  points: QUESTIONS_A_DAY,
  message: `That’s all ${QUESTIONS_A_DAY} questions for today. You can ask more tomorrow.`,
});

/** The finding behind a recommendation, or undefined when it no longer holds. */
function findingAskedAbout(book, today, id) {
  const recommendation = book.recommendations.find((each) => each.id === id);
  if (!recommendation) throw notFound('recommendation');
  return recheck([recommendation], book, today)[0];
}

/** Returns false when a retry of the same question got there first. */
const storeTurn = ({ db, clock }, student, question, reply) =>
  db.transaction(async (trx) => {
    const locked = await trx('profiles').where({ id: student.id }).forNoKeyUpdate().first('id');
    if (!locked) throw signedOut();
    if (await findReply(trx, student, question.id)) return false;

    const { id, context_rec_id } = question;
    const shared = { user_id: student.id, context_rec_id, created_at: clock.now() };
    await trx('chat_messages').insert([
      { ...shared, ...question, role: 'user' },
      {
        ...shared,
        role: 'assistant',
        reply_to: id,
        text: reply.text,
        figures: JSON.stringify(reply.figures),
      },
    ]);
    return true;
  });

async function takeTurn(context, student, question) {
  const [book, thread] = await Promise.all([
    loadAdviceBook(context, student),
    recentMessages(context.db, student),
  ]);
  const finding =
    question.context_rec_id && findingAskedAbout(book, student.today, question.context_rec_id);
  const summary = buildSummary(book, student.today);
  const reply = await writeReply(context, { summary, finding, thread, text: question.text });

  const card = finding ? { title: finding.title.text, category: finding.category } : null;
  return storeTurn(context, student, { ...question, context: card }, reply);
}

export async function ask(context, student, { id = randomUUID(), text, context_rec_id = null }) {
  const earlier = await findReply(context.db, student, id);
  if (earlier) return earlier;

  await questionLimit.take(context, student);
  let stored = false;
  try {
    stored = await takeTurn(context, student, { id, text, context_rec_id });
  } finally {
    if (!stored) await questionLimit.giveBack(context, student);
  }
  return findReply(context.db, student, id);
}
