/** The API client. Calls resolve to the answer's body, and fail with words that are fit to show. */
import axios from 'axios';

const TIMEOUT_MS = 30_000;

/** An error whose message can go on screen as it is. */
export class PlainError extends Error {}

export class ApiError extends PlainError {
  constructor({ response, code }) {
    const refusal = response?.data?.error;
    const timedOut = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    super(refusal?.message ?? describeSilence(response, timedOut));

    /** Undefined when the server was never heard from. */
    this.status = response?.status;
    this.code = refusal?.code;
    this.fields = refusal?.fields;
    this.retryAfterMs = Number(response?.headers['retry-after']) * 1000 || undefined;
  }
}

function describeSilence(response, timedOut) {
  if (response) return 'Quarterjar is having trouble right now. Please try again.';
  if (timedOut) return 'That took too long. Please try again.';
  return 'Can’t reach Quarterjar. Check your connection.';
}

export const messageOf = (error) =>
  error instanceof PlainError ? error.message : 'Something went wrong. Please try again.';

/** A client is bound to one token for life, so one student's request never goes out as another's. */
export function createApi({ apiUrl, token, onSignedOut }) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  client.interceptors.response.use(
    (response) => {
      // Our server sends no pages, so this one is a Wi-Fi sign-in page standing in its way.
      if (response.headers['content-type']?.startsWith('text/html')) throw new ApiError({});
      return response.data;
    },
    (error) => {
      if (axios.isCancel(error)) throw error;
      if (error.response?.status === 401) onSignedOut?.();
      throw new ApiError(error);
    },
  );
  return client;
}
