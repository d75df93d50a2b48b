/** The Express app: shared middleware around the features' routes. */
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { notFound } from '../core/errors.js';
import { answerErrors } from './errors.js';
import { createRouter } from './router.js';

/** Logs the route's pattern, never its address, which can hold a search. */
const logRequests = (log) => (request, response, next) => {
  const startedAt = performance.now();
  response.once('finish', () => {
    const { method, route } = request;
    const ms = Math.round(performance.now() - startedAt);
    log.info({ method, route: route?.path, status: response.statusCode, ms }, 'request');
  });
  next();
};

function forbidCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export const createHttpApp = (context) =>
  express()
    .set('trust proxy', context.settings.TRUSTED_PROXIES)
    .disable('etag')
    .use(logRequests(context.log), helmet(), forbidCaching, compression({ threshold: '16kb' }))
    // Any origin may call: sign-in is a bearer header, which a browser never adds by itself.
    .use(cors({ maxAge: 7200, exposedHeaders: ['Retry-After'] }))
    .use(createRouter(context))
    .use((_request, _response, next) => next(notFound('route')))
    .use(answerErrors(context.log));
