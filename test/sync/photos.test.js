/** A receipt photo in the outbox. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blankPicture, imageForm } from '../../backend/test/support/receipts.js';
import { serverForFile, TODAY } from '../../backend/test/support/server.js';
import { createDevice } from './device.js';

const server = await serverForFile();
const jpeg = await blankPicture(30, 40).jpeg().toBuffer();

/** An offline device with a queued purchase and photo. `photoNames` lists its stored files. */
async function createDeviceWithPhoto(t, purchaseFields) {
  const photoNames = new Set();
  const student = await server.signUp();
  const device = await createDevice(server.url, student, {
    keep: (name) => photoNames.add(name),
    formOf: (name) => (photoNames.has(name) ? imageForm(jpeg) : null),
    remove: (name) => photoNames.delete(name),
  });
  t.after(device.stop);

  device.network = () => 'request lost';
  const id = await device.buy(purchaseFields);
  const request = { method: 'PUT', url: `/transactions/${id}/receipt` };
  await device.ledger.queue({
    kind: 'transactions',
    id,
    effect: 'patch',
    request,
    photo: { name: 'lunch' },
  });
  return { student, device, photoNames };
}

async function restartOnline(device) {
  await device.restart();
  device.network = () => 'fine';
  await device.sync();
}

test('a queued photo is uploaded after a restart', async (t) => {
  const { student, device } = await createDeviceWithPhoto(t);
  await restartOnline(device);

  const response = await student.send('GET', device.rows()[0].receipt_image_path);
  assert.equal(response.status, 200);
});

test('an uploaded photo is deleted from the device', async (t) => {
  const { device, photoNames } = await createDeviceWithPhoto(t);
  assert.equal(photoNames.size, 1);

  await restartOnline(device);
  assert.equal(photoNames.size, 0);
});

test('discarding a rejected purchase discards its photo', async (t) => {
  const { device, photoNames } = await createDeviceWithPhoto(t, { amount_cents: 0 });
  await restartOnline(device);
  assert.equal(photoNames.size, 1);

  await device.ledger.discard(device.state().outbox[0]);
  assert.equal(photoNames.size, 0);
  assert.deepEqual(device.state().outbox, []);
});

test('a missing photo file does not block later purchases', async (t) => {
  const { student, device, photoNames } = await createDeviceWithPhoto(t);
  await device.buy();
  photoNames.clear();
  await restartOnline(device);

  assert.equal((await student.list('/transactions')).length, 2);
  assert.match(device.state().outbox[0].refusal, /no longer on this device/);
});

test('the daily photo limit does not block later purchases', async (t) => {
  const { student, device } = await createDeviceWithPhoto(t);
  await device.buy();
  await server.db('rate_limits').insert({ key: `photo:${student.id}:${TODAY}`, points: 200 });
  await restartOnline(device);

  assert.equal((await student.list('/transactions')).length, 2);
  assert.match(device.state().outbox[0].refusal, /200 receipt photos a day/);
});

test('signing out deletes queued photos', async (t) => {
  const { device, photoNames } = await createDeviceWithPhoto(t);
  await device.ledger.erase({ keepOutbox: false });
  assert.equal(photoNames.size, 0);
});
