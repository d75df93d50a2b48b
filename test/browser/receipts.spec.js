/** Scanning a receipt. Chromium's fake camera shows a drawn receipt, and the server runs real OCR. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {
  blankPicture,
  DINER,
  drawReceipt,
  imageForm,
} from '../../backend/test/support/receipts.js';
import { expect, test } from './support/fixtures.js';

test.use({
  permissions: ['camera'],
  async launchOptions({ launchOptions }, use) {
    const videoDirectory = await mkdtemp(path.join(tmpdir(), 'camera-'));
    const videoPath = path.join(videoDirectory, 'receipt.mjpeg');
    // Chromium renders a frame with an odd width or height as black.
    await sharp(await drawReceipt(DINER, 3))
      .resize(640, 640)
      .jpeg()
      .toFile(videoPath);
    const args = [...launchOptions.args, `--use-file-for-fake-video-capture=${videoPath}`];
    await use({ ...launchOptions, args });
    await rm(videoDirectory, { recursive: true });
  },
});

async function openScanScreen(phone, student) {
  await phone.open(student);
  await phone.tap('Add a purchase');
  await phone.tap(/^Scan receipt/);
}

async function takePhoto(phone) {
  // In a browser, expo-camera reports that it is ready before the first frame arrives.
  const HAVE_ENOUGH_DATA = 4;
  await expect(phone.page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await phone.tap('Take photo');
}

async function choosePhoto(phone, buffer) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a photo');
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

async function expectPhotoToLoad(phone) {
  const photo = phone.page.getByRole('img', { name: 'Photo of the receipt' });
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
}

test('a camera photo fills the editor with items that add up', async ({ phone, server }) => {
  await openScanScreen(phone, await server.signUp());
  await takePhoto(phone);

  await expect(phone.field('Merchant')).toHaveValue('Blue Door Diner');
  await expect(phone.field('Amount')).toHaveValue('36.18');
  await expect(phone.field('Name of item 1')).toHaveValue('Veggie Burger');
  await expect(phone.field('Price of item 4')).toHaveValue('-3.20');
  await expect(phone.field('Name of item 6')).toHaveValue('Tip');
  await phone.seesNo(/^Items add up to/);
});

test('a photo saved offline survives a restart and is then uploaded', async ({ phone, server }) => {
  const student = await server.signUp();
  await openScanScreen(phone, student);
  await takePhoto(phone);
  await phone.sees('Receipt photo');
  await phone.setOffline(true);
  await phone.tap('Save');
  await phone.sees(/^Saved Blue Door Diner/);

  await phone.page.reload();
  await phone.tap(/Blue Door Diner/);
  await phone.tap(/^Receipt photo/);
  await expectPhotoToLoad(phone);

  await phone.setOffline(false);
  await expect
    .poll(() => student.list('/transactions'))
    .toMatchObject([{ source: 'receipt', receipt_image_path: expect.any(String) }]);
});

test('a stored photo can be viewed and removed in the editor', async ({ phone, server }) => {
  const student = await server.signUp();
  const { id } = await student.buy({ merchant: 'Blue Door Diner' });
  const photoPath = `/transactions/${id}/receipt`;
  await student.send('PUT', photoPath, imageForm(await drawReceipt(DINER)));
  await phone.open(student);

  await phone.tap(/Blue Door Diner/);
  await phone.tap(/^Receipt photo/);
  await expectPhotoToLoad(phone);
  await phone.tap('Remove photo');
  await phone.tap('Save');

  await expect.poll(() => student.send('GET', photoPath)).toMatchObject({ status: 404 });
});

test('a library photo without a receipt opens an empty editor', async ({ phone, server }) => {
  await openScanScreen(phone, await server.signUp());
  await choosePhoto(phone, await blankPicture(300, 400).png().toBuffer());

  await phone.sees('We couldn’t find a total in that photo.');
  await expect(phone.field('Amount')).toHaveValue('');
});
