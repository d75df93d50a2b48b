/** Receipts for tests, made from text in which two or more spaces set the columns apart. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const FONT = fileURLToPath(
  import.meta.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
);
const [CHARACTER_WIDTH, LINE_HEIGHT, MARGIN] = [13, 32, 40];

export const DINER = `
          Blue Door Diner
          212 Third Street
          Davis, CA 95616

10/06/2026                  7:42 PM

2 Veggie Burger               23.00
1 Garlic Fries                 5.25
1 Lemonade                     3.75
Student discount              -3.20

Subtotal                      28.80
Tax                            2.38
Tip                            5.00
Total                         36.18

Visa 4111 1111 1111 1234`;

/** The runs of text that a faultless OCR would find. */
export const runsOf = (text) =>
  text.split('\n').flatMap((line, row) =>
    [...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: words, index }) => ({
      text: words,
      confidence: 1,
      left: MARGIN + index * CHARACTER_WIDTH,
      right: MARGIN + (index + words.length) * CHARACTER_WIDTH,
      height: LINE_HEIGHT,
      middles: [MARGIN + row * LINE_HEIGHT, MARGIN + row * LINE_HEIGHT],
    })),
  );

export const blankPicture = (width, height, background = '#f4f1ea') =>
  sharp({ create: { width, height, background, channels: 3 } });

/** A JPEG of the receipt lying on a table, `turn` degrees clockwise from upright. */
export async function drawReceipt(text, turn = 0) {
  const runs = runsOf(text);
  const width = Math.max(...runs.map((run) => run.right)) + MARGIN;
  const print = runs.map((run) => ({
    input: { text: { text: run.text, font: 'Inter 22', fontfile: FONT, rgba: true } },
    left: run.left,
    top: run.middles[0],
  }));
  const paper = await blankPicture(width, print.at(-1).top + 2 * MARGIN)
    .composite(print)
    .png()
    .toBuffer();
  const table = { background: '#6b4a32' };
  const edges = { top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN };
  return sharp(paper)
    .rotate(turn, table)
    .extend({ ...edges, ...table })
    .jpeg()
    .toBuffer();
}

export function imageForm(bytes) {
  const form = new FormData();
  form.append('image', new Blob([bytes], { type: 'image/jpeg' }), 'receipt.jpg');
  return form;
}
