/** Exports the dev entry for the web into dev/dist, which the browser tests serve. */
import { copyChartEngine, exportBundles } from './expo.js';

await copyChartEngine();
await exportBundles(['--platform', 'web']);
