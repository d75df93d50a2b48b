/**
 * A working request for every route, gathered from test/routes. Each example is
 * `async (student, server) => ({id?, query?, body?})`: it gives the student whatever the route
 * needs, and returns the request's parts. `id` fills the path's `:id`.
 */
import { readdir } from 'node:fs/promises';

const folder = new URL('../routes/', import.meta.url);
const modules = await Promise.all(
  (await readdir(folder)).map((name) => import(new URL(name, folder))),
);

export const examples = Object.assign({}, ...modules.map((module) => module.examples));

export function sendExample(client, route, { id, query, body } = {}) {
  const [method, path] = route.split(' ');
  const search = query ? `?${new URLSearchParams(query)}` : '';
  return client.send(method, path.replace(':id', () => id) + search, body);
}
