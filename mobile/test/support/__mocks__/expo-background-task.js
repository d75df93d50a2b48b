import { definedTasks } from './expo-task-manager';

export const { BackgroundTaskResult, BackgroundTaskStatus } = jest.requireActual(
  'expo-background-task/build/BackgroundTask.types',
);

const registered = new Set();

export const getStatusAsync = async () => BackgroundTaskStatus.Available;
export const registerTaskAsync = async (name) => registered.add(name);
export const unregisterTaskAsync = async (name) => registered.delete(name);

/** Runs the registered tasks as the system would, and resolves to their results. */
export const triggerTaskWorkerForTestingAsync = () =>
  Promise.all([...registered].map((name) => definedTasks.get(name)()));
