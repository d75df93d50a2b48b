/** The modal screens that are open, and the question that is being asked above them. */
import { create } from 'zustand';

export const useModals = create(() => ({ screens: [], question: null }));

const { getState, setState } = useModals;
const unsavedKeys = new Set();
let lastKey = 0;

/** Shows `<Screen {...props} close={...} />` above whatever is open, which keeps its state. */
export const openModal = (Screen, props) =>
  setState(({ screens }) => ({ screens: [...screens, { key: ++lastKey, Screen, props }] }));

/** Like `openModal`, in place of the screen on top. */
export const swapModal = (Screen, props) =>
  setState(({ screens }) => ({
    screens: [...screens.slice(0, -1), { key: ++lastKey, Screen, props }],
  }));

export const closeModal = (key) =>
  setState(({ screens }) => ({ screens: screens.filter((screen) => screen.key !== key) }));

export function closeAllModals() {
  getState().question?.answer(false);
  setState({ screens: [] });
}

/** Asks `{title, message?, action, cancel?, destructive?}`, and resolves to whether they agreed. */
export const confirm = (question) =>
  new Promise((resolve) => {
    function answer(agreed) {
      setState({ question: null });
      resolve(agreed);
    }
    getState().question?.answer(false);
    setState({ question: { ...question, answer } });
  });

/** Has `dismissTop` ask before it closes a screen. Returns a function that undoes this. */
export function markUnsaved(key) {
  unsavedKeys.add(key);
  return () => void unsavedKeys.delete(key);
}

/** The keys of the open screens that are full pages, as opposed to bottom sheets. */
export const useFullPageKeys = create(() => []);

/** Adds `key` to `useFullPageKeys`. Returns a function that removes it. */
export function registerFullPage(key) {
  useFullPageKeys.setState((keys) => [...keys, key], true);
  return () => useFullPageKeys.setState((keys) => keys.filter((other) => other !== key), true);
}

/** What the close button, the backdrop, Escape and Android's Back all do. */
export async function dismissTop() {
  const { screens, question } = getState();
  if (question) return question.answer(false);

  const key = screens.at(-1)?.key;
  const discarding = {
    title: 'Discard your changes?',
    action: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  };
  if (!unsavedKeys.has(key) || (await confirm(discarding))) closeModal(key);
}
