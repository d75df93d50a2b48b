/** Recommendations that know everything the earlier steps added, with the day's refreshes unspent. */
import { makeRecommendations } from '../../backend/app/advice/commands.js';
import { loadAdviceBook } from '../../backend/app/advice/queries.js';
import { findStudent } from '../../backend/app/core/student.js';

export async function addAdvice({ server: { context }, student: client }) {
  const student = await findStudent(context, (await client.get('/profile')).id);
  await makeRecommendations(context, student, await loadAdviceBook(context, student));
}
