/** Photos that wait in the outbox, in the browser's Cache Storage, which outlasts a reload. */

const open = () => caches.open('queued-photos');

const blobOf = async (name) => (await (await open()).match(`/${name}`))?.blob();

export const keep = async (name, uri) => (await open()).put(`/${name}`, await fetch(uri));

export const getUri = async (name) => URL.createObjectURL(await blobOf(name));

export async function formOf(name) {
  const blob = await blobOf(name);
  if (!blob) return null;
  const form = new FormData();
  form.append('image', blob);
  return form;
}

export const remove = async (name) => (await open()).delete(`/${name}`);
