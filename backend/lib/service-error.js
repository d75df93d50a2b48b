/**
 * A failed call to an outside service. It deliberately has no `cause`: a client library's own error
 * holds the request, with its secrets and the student's data.
 */
export class ServiceError extends Error {
  constructor(service, { timedOut = false, code, status, requestId } = {}) {
    super(`${service} ${timedOut ? 'timed out' : 'failed'}`);
    Object.assign(this, { name: 'ServiceError', service, timedOut, code, status, requestId });
  }
}
