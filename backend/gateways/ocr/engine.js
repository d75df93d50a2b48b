/** PaddleOCR's two models: one finds boxes of text in a picture, the other reads a box. */
import { readFile } from 'node:fs/promises';
import * as ort from 'onnxruntime-node';
import { DetectionService, normalizeInputToRgb, RecognitionService } from 'paddleocr';
import { boxFromCorners, cornersOf } from './boxes.js';

const openModel = (file) => ort.InferenceSession.create(file, { intraOpNumThreads: 2 });

export async function loadEngine(models) {
  const characters = (await readFile(models.dictionary, 'utf8')).split(/\r?\n/).filter(Boolean);
  const detector = new DetectionService(ort, await openModel(models.detection), {
    maxSideLength: 4000,
    boxScoreThreshold: 0.5,
    unclipRatio: 1.7,
  });
  const recognizer = new RecognitionService(ort, await openModel(models.recognition), {
    charactersDictionary: [...characters, ' '],
    imageWidth: 160,
  });

  return {
    async findBoxes(picture) {
      const found = await detector.run(normalizeInputToRgb(picture));
      return found.map(({ points }) => boxFromCorners(points));
    },

    async readBoxes(picture, boxes) {
      const image = normalizeInputToRgb(picture);
      const runs = [];
      // One at a time: given several, the library pads each to the width of the widest.
      for (const box of boxes) {
        const [read] = await recognizer.run(image, [{ ...box, points: cornersOf(box) }]);
        if (read) runs.push({ ...box, text: read.text.trim(), confidence: read.confidence });
      }
      return runs;
    },
  };
}
