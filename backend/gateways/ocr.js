/**
 * Reads the text in a photo on this server. The work, and the OCR runtime with it, stays in one
 * worker thread that starts on first use.
 */
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { Piscina } from 'piscina';
import { ServiceError } from '../lib/service-error.js';

const MAX_WAITING_PHOTOS = 20;

function findModels(folder) {
  const names = readdirSync(folder).sort();
  const find = (pattern, wanted) => {
    const name = names.find((each) => pattern.test(each));
    if (!name) throw new Error(`OCR_MODELS names ${folder}, which holds no ${wanted} file.`);
    return resolve(folder, name);
  };
  return {
    detection: find(/det.*\.onnx$/, '*det*.onnx'),
    recognition: find(/rec.*\.onnx$/, '*rec*.onnx'),
    dictionary: find(/\.txt$/, '.txt dictionary'),
  };
}

export function createOcr(settings) {
  const pool = new Piscina({
    filename: new URL('./ocr/worker.js', import.meta.url).href,
    workerData: findModels(settings.OCR_MODELS),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
  });
  // A thread that dies while idle is replaced at the next read. Unheard, it would end the server.
  pool.on('error', () => {});

  return {
    /**
     * The runs of text in a grey picture, as they lie once it is turned upright: each a band
     * (ocr/bands.js) with its `text` and `confidence`. Reading `again` goes about it a little
     * differently, so as to make different mistakes.
     */
    async read(picture, { again = false } = {}) {
      if (pool.queueSize >= MAX_WAITING_PHOTOS) throw new ServiceError('ocr', { code: 'busy' });
      try {
        return await pool.run({ picture, again });
      } catch (error) {
        throw new ServiceError('ocr', { code: error.code });
      }
    },
    close: () => pool.close({ force: true }),
  };
}
