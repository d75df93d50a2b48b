/** Plaid, through its official client. Answers keep Plaid's own field names. */
import { Configuration, PlaidApi } from 'plaid';
import { ServiceError } from '../lib/service-error.js';
import { ANSWERS } from './plaid-answers.js';
import { createWebhookVerifier } from './plaid-webhooks.js';

// Both are Plaid's maximum. The length of history is fixed for the life of an Item.
const HISTORY_DAYS = 730;
const PAGE_SIZE = 500;

export function createPlaid(settings) {
  const api = new PlaidApi(
    new Configuration({
      basePath: settings.PLAID_URL.replace(/\/$/, ''),
      baseOptions: {
        headers: {
          'PLAID-CLIENT-ID': settings.PLAID_CLIENT_ID,
          'PLAID-SECRET': settings.PLAID_SECRET,
        },
      },
    }),
  );

  /** Calls one endpoint. An answer that we could not use counts as a failure. */
  async function call(endpoint, request) {
    const signal = AbortSignal.timeout(settings.SERVICE_TIMEOUT_MS);
    const { data, status } = await api[endpoint](request, { signal }).catch(({ response }) => {
      throw new ServiceError('plaid', {
        timedOut: signal.aborted,
        code: response?.data?.error_code,
        status: response?.status,
        requestId: response?.data?.request_id,
      });
    });
    if (!ANSWERS[endpoint].safeParse(data).success) {
      throw new ServiceError('plaid', { code: 'UNREADABLE_ANSWER', status });
    }
    return data;
  }

  return {
    /** Starts a Hosted Link session; with `accessToken`, in update mode for that Item. */
    createLink: ({ userId, accessToken, webhookUrl, completionUrl, inAuthSheet }) =>
      call('linkTokenCreate', {
        client_name: 'Quarterjar',
        language: 'en',
        country_codes: ['US'],
        user: { client_user_id: userId },
        hosted_link: {
          completion_redirect_uri: completionUrl,
          ...(inAuthSheet && { is_mobile_app: true }),
        },
        ...(inAuthSheet && { redirect_uri: settings.PLAID_REDIRECT_URI }),
        webhook: webhookUrl,
        ...(accessToken
          ? { access_token: accessToken, update: { account_selection_enabled: true } }
          : { products: ['transactions'], transactions: { days_requested: HISTORY_DAYS } }),
      }),

    getLink: (linkToken) => call('linkTokenGet', { link_token: linkToken }),

    exchange: (publicToken) => call('itemPublicTokenExchange', { public_token: publicToken }),

    getAccounts: (accessToken) => call('accountsGet', { access_token: accessToken }),

    getItem: (accessToken) => call('itemGet', { access_token: accessToken }),

    getTransactionsPage: (accessToken, cursor) =>
      call('transactionsSync', {
        access_token: accessToken,
        ...(cursor && { cursor }),
        count: PAGE_SIZE,
        options: { personal_finance_category_version: 'v2' },
      }),

    removeItem: (accessToken) => call('itemRemove', { access_token: accessToken }),

    isGenuineWebhook: createWebhookVerifier(
      async (keyId) => (await call('webhookVerificationKeyGet', { key_id: keyId })).key,
    ),
  };
}
