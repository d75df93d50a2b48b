/** What is being typed or sent in Chat. It outlives the screen, so closing Chat loses nothing. */
import { create } from 'zustand';
import { onSignOut } from './sessionEvents';

const EMPTY = {
  draft: '',
  /** The question that has no reply yet: on its way, unless there is an `error`. */
  unanswered: null,
  error: null,
};

export const useComposer = create(() => EMPTY);

export const setDraft = (draft) => useComposer.setState({ draft });

onSignOut(() => useComposer.setState(EMPTY));
