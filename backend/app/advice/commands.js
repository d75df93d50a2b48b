/** Making a student's recommendations afresh, and dismissing one. */
import { chooseFindings, isSameFinding } from '@quarterjar/rules/advice/findings';
import { hasEnoughData } from '@quarterjar/rules/advice/past';
import { weekOf } from '@quarterjar/rules/days';
import { REFRESHES_A_DAY } from '@quarterjar/rules/schemas/advice';
import { notFound } from '../core/errors.js';
import { defineDailyLimit } from '../core/limits.js';
import { write } from '../core/write.js';
import { loadAdviceBook, recommendationsOf } from './queries.js';
import { wordFindings } from './wording.js';

export const refreshLimit = defineDailyLimit({
  name: 'advice',
  points: REFRESHES_A_DAY,
  message: `That’s all ${REFRESHES_A_DAY} refreshes for today. You get more tomorrow.`,
});

async function toRows(context, student, findings) {
  const texts = await wordFindings(context, findings);
  return findings.map(({ topic, subject, kind, category, body }, index) => ({
    user_id: student.id,
    topic,
    subject,
    kind,
    category,
    text: texts[index],
    plain_text: body.text,
    found_on: student.today,
    created_at: context.clock.now(),
  }));
}

export async function makeRecommendations(context, student, book) {
  const { id, today } = student;
  const monday = weekOf(today).from;
  const dismissed = book.recommendations.filter((each) => each.dismissed_on >= monday);
  const rows = await toRows(context, student, chooseFindings(book, today, dismissed));

  await write(context, id, async ({ trx }) => {
    // Read again, for one may have been dismissed while the model was writing.
    const outdated = (await recommendationsOf(trx, id)).filter((old) =>
      old.dismissed ? old.dismissed_on < monday : !rows.some((row) => isSameFinding(row, old)),
    );
    await trx('recommendations')
      .whereIn(
        'id',
        outdated.map((old) => old.id),
      )
      .delete();
    // A finding that still holds keeps its id, so a dismissal queued on a phone still finds it.
    if (rows.length > 0) {
      await trx('recommendations').insert(rows).onConflict(['user_id', 'topic', 'subject']).merge();
    }
    await trx('advice_runs')
      .insert({ user_id: id, ran_on: today, had_enough_data: hasEnoughData(book, today) })
      .onConflict('user_id')
      .merge();
  });
}

export async function refresh(context, student) {
  await refreshLimit.take(context, student);
  try {
    await makeRecommendations(context, student, await loadAdviceBook(context, student));
  } catch (error) {
    await refreshLimit.giveBack(context, student);
    throw error;
  }
}

export const setDismissed = (context, student, id, dismissed) =>
  write(context, student.id, async ({ trx }) => {
    const [row] = await recommendationsOf(trx, student.id)
      .where({ id })
      .update({ dismissed_on: dismissed ? student.today : null }, '*');
    if (!row) throw notFound('recommendation');
    return row;
  });
