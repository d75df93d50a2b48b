/**
 * Mounts the routes that features declare. A route is an object:
 *
 * - `route`: method and path, as "PATCH /goals/:id". Path parameters are uuids.
 * - `open`: true when it needs no sign-in
 * - `needs`: the gateway without which it answers 503
 * - `query`, `body`: schemas; or `upload`, the name of a file field; or `rawBody: true`
 * - `status`: of a success; by default 200, or 204 when there is nothing to send
 * - `handle(context, {student, epoch, sessionId, params, query, body, file, headers, address})`
 *   returns the JSON to send, or a function that writes Express's response itself
 */
import { Router } from 'express';
import { findSession } from '../auth/sessions.js';
import { requireService } from '../core/services.js';
import { bodyReaders, checkedInput } from './input.js';

const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.get('Authorization'))?.[1] ?? '';

const admit = (context, route) => async (request, response, next) => {
  if (!route.open) response.locals.session = await findSession(context, bearerToken(request));
  if (route.needs) requireService(context.gateways, route.needs);
  next();
};

const answer = (context, route) => async (request, response) => {
  const { student, epoch, id: sessionId } = response.locals.session ?? {};
  const result = await route.handle(context, {
    student,
    epoch,
    sessionId,
    ...checkedInput(route, request),
  });

  if (typeof result === 'function') await result(response);
  else if (result === undefined) response.status(route.status ?? 204).end();
  else response.status(route.status ?? 200).json(result);
};

export function createRouter(context) {
  const router = Router();
  for (const route of context.features.flatMap((feature) => feature.routes ?? [])) {
    const [method, path] = route.route.split(' ');
    router[method.toLowerCase()](
      path,
      admit(context, route),
      bodyReaders(route),
      answer(context, route),
    );
  }
  return router;
}
