/** No page may open a browser's settings, so this says where they are. */
import { PlainError } from './api';

export async function openSettings() {
  throw new PlainError('Open this site’s settings from the icon beside the address bar.');
}
