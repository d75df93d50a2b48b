/** PaddleOCR's two models: one outlines the text in a picture, the other reads a strip of it. */
import { readFile } from 'node:fs/promises';
import * as ort from 'onnxruntime-node';
import { DetectionService, normalizeInputToRgb } from 'paddleocr';
import { createDecoder } from './characters.js';

export const STRIP_HEIGHT = 48;

const SESSION_OPTIONS = {
  intraOpNumThreads: 2,
  // Memory patterns are cached by input shape, and nearly every strip has a new width.
  enableMemPattern: false,
  // By default idle threads busy-wait, which takes CPU time from request handling.
  extra: { session: { intra_op: { allow_spinning: '0' } } },
};

const openModel = (file) => ort.InferenceSession.create(file, SESSION_OPTIONS);

/** Three equal colour planes, each running from -1 for black to 1 for white. */
function tensorOf({ data, width, height }) {
  const planes = new Float32Array(3 * data.length);
  for (let at = 0; at < planes.length; at += 1) planes[at] = data[at % data.length] / 127.5 - 1;
  return new ort.Tensor(planes, [1, 3, height, width]);
}

export async function loadEngine(models) {
  const decode = createDecoder(
    (await readFile(models.dictionary, 'utf8')).split(/\r?\n/).filter(Boolean),
  );
  const recognizer = await openModel(models.recognition);
  const detector = new DetectionService(ort, await openModel(models.detection), {
    boxType: 'poly',
    maxSideLength: 4000,
    unclipRatio: 0,
  });

  return {
    async findOutlines(picture) {
      const found = await detector.run(normalizeInputToRgb(picture));
      return found.map(({ polygon }) => polygon);
    },

    async readStrip(strip) {
      const outputs = await recognizer.run({ [recognizer.inputNames[0]]: tensorOf(strip) });
      return decode(outputs[recognizer.outputNames[0]]);
    },
  };
}
