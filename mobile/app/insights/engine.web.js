/**
 * In a browser, Skia's WebAssembly has to be running before the rest of Skia is evaluated. A second
 * `import()` would do that too, but Metro loads what two lazy chunks share at launch.
 */
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

export async function loadDrawings() {
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return require('./drawings');
}
