/** The chat thread, and asking a question. */
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useComposer } from '../stores/chat';
import { announceMessage } from './announcement';
import { useApi, useOnline, useRecords } from './data';

const THREAD = { queryKey: ['chat'] };
const PAGE_SIZE = 30;

/** Longer than the server's configurable `SERVICE_TIMEOUT_MS`, so that its error is the one shown. */
const TIMEOUT_MS = 150_000;

/** A context card goes before the first of each run of messages about one recommendation. */
function withContextCards(messages) {
  return messages
    .flatMap((message, index) => {
      const { id, context, context_rec_id: about } = message;
      const opens = context && about !== messages[index - 1]?.context_rec_id;
      return [opens && { id: `about ${id}`, role: 'context', ...context }, message.role && message];
    })
    .filter(Boolean);
}

const contextOf = (advice) =>
  advice && {
    context_rec_id: advice.id,
    context: { title: advice.title, category: advice.category },
  };

/** `lines` run oldest first. Each has a `role`: user, assistant, context or typing. */
export function useThread(advice) {
  const api = useApi();
  const sending = useComposer(({ unanswered, error }) => (error ? null : unanswered));
  const pages = useInfiniteQuery({
    ...THREAD,
    enabled: useOnline(),
    gcTime: Infinity,
    initialPageParam: undefined,
    queryFn: ({ pageParam: cursor }) =>
      api.get('/chat-messages', { params: { limit: PAGE_SIZE, cursor } }),
    getNextPageParam: (page) => page.next_cursor,
  });

  const lines = useMemo(() => {
    const stored = pages.data?.pages.flatMap((page) => page.data).reverse() ?? [];
    const waiting = sending && !stored.some(({ id }) => id === sending.id);
    return withContextCards([
      ...stored,
      ...(waiting ? [sending, { ...sending, id: 'typing', role: 'typing' }] : []),
      { id: 'next', ...contextOf(advice) },
    ]);
  }, [pages.data, sending, advice]);

  return {
    lines,
    questionsLeft: pages.data?.pages[0].questions_left,
    loading: pages.isLoading,
    error: pages.error,
    reload: () => pages.refetch(),
    loadEarlier: () => pages.hasNextPage && !pages.isFetching && pages.fetchNextPage(),
  };
}

function withTurn(thread, question, { questions_left, ...reply }) {
  const [newest, ...older] = thread.pages;
  const before = newest.data.filter(({ id }) => id !== question.id && id !== reply.id);
  const page = { ...newest, questions_left, data: [reply, question, ...before] };
  return { ...thread, pages: [page, ...older] };
}

/** Returns `ask(text)`. A question that fails goes back in the box, and keeps its id for a retry. */
export function useAsk(advice) {
  const api = useApi();
  const cache = useQueryClient();
  const stillThere = useRecords('recommendations').some(({ id }) => id === advice?.id);

  async function send(question) {
    const { id, text, context_rec_id } = question;
    const reply = await api.post('/ai/chat', { id, text, context_rec_id }, { timeout: TIMEOUT_MS });
    await cache.cancelQueries(THREAD);
    return reply;
  }

  return async function ask(typed) {
    const { getState, setState } = useComposer;
    const { draft, unanswered } = getState();
    const text = typed.trim();
    const id = unanswered?.text === text ? unanswered.id : randomUUID();
    const question = { id, role: 'user', text, ...(stillThere && contextOf(advice)) };
    setState({ unanswered: question, error: null, draft: draft.trim() === text ? '' : draft });

    const [{ value: reply, reason: error }] = await Promise.allSettled([send(question)]);
    // The student signed out meanwhile.
    if (getState().unanswered !== question) return;
    if (error) return setState((now) => ({ error, draft: now.draft || text }));

    const add = (thread) => thread && withTurn(thread, question, reply);
    if (!cache.setQueryData(THREAD.queryKey, add)) await cache.refetchQueries(THREAD);
    setState({ unanswered: null });
    announceMessage(reply.text);
  };
}
