import * as z from 'zod';
import { page } from '../core/paging.js';

const RECENT_MESSAGES = 8;

export const positionShape = z.int();

const newestFirst = (db, student) =>
  db('chat_messages').where({ user_id: student.id }).orderBy('position', 'desc');

export function listMessages(db, student, { limit, cursor }) {
  const query = newestFirst(db, student);
  if (cursor) query.where('position', '<', cursor);
  return page(query, limit, (message) => message.position);
}

/** The turns that a follow-up may refer to, oldest first. */
export const recentMessages = async (db, student) =>
  (await newestFirst(db, student).limit(RECENT_MESSAGES)).reverse();

export const findReply = (db, student, questionId) =>
  db('chat_messages').where({ user_id: student.id, reply_to: questionId }).first();
