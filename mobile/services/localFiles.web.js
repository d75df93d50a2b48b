/** Recordings and photos in this page's memory, each known by its URI. */

export async function fileForm(field, uri) {
  const form = new FormData();
  form.append(field, await (await fetch(uri)).blob(), field);
  return form;
}

export const discardFile = (uri) => URL.revokeObjectURL(uri);
