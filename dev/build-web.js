/** Exports the dev entry for the web into dev/dist, which the browser tests serve. */
import { copyChartEngine, finished, runExpo } from './expo.js';

await copyChartEngine();
await finished(runExpo(['export', '--platform', 'web']));
