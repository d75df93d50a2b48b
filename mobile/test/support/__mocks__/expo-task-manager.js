/** Each defined task's function, by name. */
export const definedTasks = new Map();

export const defineTask = (name, run) => definedTasks.set(name, run);
