/** List, create, update and delete for a table of plain records that each belong to one student. */
import { randomUUID } from 'node:crypto';
import { id } from '@quarterjar/rules/schemas/fields';
import { notFound } from './errors.js';
import { wholeList } from './paging.js';
import { wasEverStored, write } from './write.js';

/**
 * Returns a feature's `routes` and `records`.
 *
 * - `create` and `update` are the bodies' schemas. A create may carry its own `id`, and sending
 *   that id again changes nothing.
 * - `onePer` names a column that a student has one record for; creating a second updates the first.
 * - `check(scope, fields, existing)` may refuse a write by throwing.
 */
export function resource({ path, table, noun, create, update, onePer, check }) {
  const owned = (db, studentId) => db(table).where({ user_id: studentId });

  async function find(db, student, recordId) {
    const found = await owned(db, student.id).where({ id: recordId }).first();
    if (!found) throw notFound(noun);
    return found;
  }

  async function insert(scope, { id: recordId = randomUUID(), ...fields }, now) {
    const { trx, student } = scope;
    if (await wasEverStored(scope, table, recordId)) {
      const stored = await owned(trx, student.id).where({ id: recordId }).first();
      return stored ?? { id: recordId, deleted: true };
    }

    const twin = onePer && (await owned(trx, student.id).where(onePer, fields[onePer]).first());
    if (twin) return change(scope, twin.id, fields);

    await check?.(scope, fields);
    const [created] = await trx(table)
      .insert({ ...fields, id: recordId, user_id: student.id, created_at: now })
      .returning('*');
    return created;
  }

  async function change(scope, recordId, fields) {
    const existing = await find(scope.trx, scope.student, recordId);
    await check?.(scope, fields, existing);
    const [changed] = await scope
      .trx(table)
      .where({ id: recordId })
      .update({ ...fields, id: recordId }, '*');
    return changed;
  }

  async function remove({ trx, student }, recordId) {
    if (!(await owned(trx, student.id).where({ id: recordId }).delete())) throw notFound(noun);
  }

  return {
    records: { [table]: owned },
    routes: [
      {
        route: `GET ${path}`,
        handle: async ({ db }, { student }) =>
          wholeList(await owned(db, student.id).orderBy(['created_at', 'id'])),
      },
      {
        route: `POST ${path}`,
        body: create.extend({ id: id().optional() }),
        status: 201,
        handle: (context, { student, body }) =>
          write(context, student.id, (scope) => insert(scope, body, context.clock.now())),
      },
      update && {
        route: `PATCH ${path}/:id`,
        body: update,
        handle: (context, { student, params, body }) =>
          write(context, student.id, (scope) => change(scope, params.id, body)),
      },
      {
        route: `DELETE ${path}/:id`,
        handle: (context, { student, params }) =>
          write(context, student.id, (scope) => remove(scope, params.id)),
      },
    ].filter(Boolean),
  };
}
