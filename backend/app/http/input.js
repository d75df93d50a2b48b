/** Reads and checks what a request carries. */
import { id } from '@quarterjar/rules/schemas/fields';
import express from 'express';
import multer from 'multer';
import * as z from 'zod';
import { invalid, Refusal, tooLarge } from '../core/errors.js';

const BODY_LIMIT = '200kb';
const UPLOAD_LIMIT_MB = 10;
const MAX_PROBLEMS = 20;

const pathIds = z.record(z.string(), id());

function readUpload(field) {
  const limits = { fileSize: UPLOAD_LIMIT_MB * 2 ** 20, files: 1, fields: 10, fieldSize: 1024 };
  const parse = multer({ limits }).single(field);

  return (request, response, next) =>
    parse(request, response, (error) => {
      if (error?.code === 'LIMIT_FILE_SIZE') {
        next(tooLarge(`The ${field} can be at most ${UPLOAD_LIMIT_MB} MB.`));
      } else if (error || !request.file) {
        next(invalid(field, `Send one file, in a form field named “${field}”.`));
      } else {
        next(request.file.size === 0 ? invalid(field, `The ${field} file is empty.`) : undefined);
      }
    });
}

/** The middleware that reads a route's body, if it takes one. */
export function bodyReaders({ body, upload, rawBody }) {
  if (upload) return [readUpload(upload)];
  if (rawBody) return [express.raw({ limit: BODY_LIMIT, type: () => true })];
  return body ? [express.json({ limit: BODY_LIMIT, type: () => true })] : [];
}

function check(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;

  const fields = {};
  for (const { path, message } of error.issues.slice(0, MAX_PROBLEMS)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  throw new Refusal(400, 'invalid', error.issues[0].message, { fields });
}

const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export const checkedInput = (route, request) => ({
  params: check(pathIds, { ...request.params }),
  query: route.query && check(route.query, withoutBlanks(request.query)),
  body: route.body ? check(route.body, request.body ?? {}) : request.body,
  file: request.file,
  headers: request.headers,
  address: request.ip,
});
