/**
 * Reads backend/content. A university is one file in campuses/, which may name a file in systems/
 * whose tips it shares with its sister campuses.
 */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { spendingCategory } from '@quarterjar/rules/schemas/fields';
import * as z from 'zod';

const CONTENT = path.join(import.meta.dirname, '../../content');

const words = z.string().min(1);

const tips = z.array(
  z.strictObject({
    topic: words,
    category: spendingCategory().nullable(),
    title: words,
    body: words,
    source_url: z.httpUrl().optional(),
  }),
);

const systemFile = z.strictObject({ label: words, tips });

const campusFile = z.strictObject({
  id: words,
  name: words,
  calendar: z.enum(['quarter', 'semester']),
  system: words.optional(),
  tips,
});

async function readContent(file, shape) {
  const { data, error } = shape.safeParse(JSON.parse(await readFile(path.join(CONTENT, file))));
  if (error) throw new Error(`content/${file} is not valid:\n${z.prettifyError(error)}`);
  return data;
}

async function readCampus(name) {
  const { system, ...campus } = await readContent(`campuses/${name}`, campusFile);
  if (system) {
    const shared = await readContent(`systems/${system}.json`, systemFile);
    campus.tips.push(...shared.tips.map((tip) => ({ ...tip, shared_label: shared.label })));
  }
  return campus;
}

export async function readCampuses() {
  const names = await readdir(path.join(CONTENT, 'campuses'));
  return Promise.all(names.filter((name) => name.endsWith('.json')).map(readCampus));
}
