/** Saying a purchase. Chromium's fake microphone plays latte.wav, and the app records it for real. */
import { expect, test } from './support/fixtures.js';
import { holdRecordButton, recordSpeech, waitForFirstSecond } from './support/recording.js';

test.use({ permissions: ['microphone'] });

/** Lets a test see the microphone's tracks, and mute them with `globalThis.muted`. */
function watchMicrophone() {
  const { mediaDevices } = globalThis.navigator;
  const open = mediaDevices.getUserMedia.bind(mediaDevices);
  globalThis.tracks = [];
  mediaDevices.getUserMedia = async (constraints) => {
    const stream = await open(constraints);
    const [track] = stream.getTracks();
    track.enabled = !globalThis.muted;
    globalThis.tracks.push(track);
    return stream;
  };
}

async function openVoice(phone, server) {
  server.standIns.speech.reset();
  const student = await server.signUp();
  await phone.open(student);
  await phone.page.evaluate(watchMicrophone);
  await phone.tap('Add a purchase');
  await phone.tap(/^Speak/);
  return student;
}

test('the level meter follows the microphone', async ({ phone, server }) => {
  await openVoice(phone, server);
  await holdRecordButton(phone);

  const bars = phone.page.getByRole('img', { name: 'Sound level' }).locator('div');
  const getMaxBarHeight = () =>
    bars.evaluateAll((elements) => Math.max(...elements.map((bar) => bar.clientHeight)));
  await expect.poll(getMaxBarHeight).toBeGreaterThan(20);
});

test('a WebM recording becomes a voice purchase only on Save', async ({ phone, server }) => {
  const student = await openVoice(phone, server);
  await recordSpeech(phone);

  await expect(phone.field('Amount')).toHaveValue('4.50');
  await expect(phone.field('Note')).toHaveValue('');
  const [{ file }] = server.standIns.speech.requests;
  expect(file.type).toBe('audio/webm');
  expect(file.size).toBeGreaterThan(2000);
  expect(await student.list('/transactions')).toEqual([]);

  await phone.tap('Save');
  await expect
    .poll(() => student.list('/transactions'))
    .toMatchObject([{ source: 'voice', amount_cents: 450, category: 'drink' }]);
});

test('a screen reader starts and stops, and unclear words go in the note', async ({
  phone,
  server,
}) => {
  await openVoice(phone, server);
  server.standIns.speech.script('Hey, what time does the library close?');

  await expect(phone.button('Hold to record')).toBeEnabled();
  await phone.button('Hold to record').dispatchEvent('click');
  await waitForFirstSecond(phone);
  await phone.button('Stop recording').dispatchEvent('click');

  await expect(phone.field('Note')).toHaveValue('Hey, what time does the library close?');
  await expect(phone.field('Amount')).toHaveValue('');
});

test('a recording stops by itself after 30 seconds', async ({ phone, server }) => {
  await openVoice(phone, server);
  await phone.tap('Hands-free');
  await waitForFirstSecond(phone);
  await phone.page.clock.fastForward(29_000);

  await expect(phone.field('Amount')).toHaveValue('4.50');
});

test('a slip of the finger or silence gets a hint', async ({ phone, server }) => {
  const { speech } = server.standIns;
  await openVoice(phone, server);

  await phone.tap('Hold to record');
  await phone.sees('Keep holding the button while you talk.');

  speech.script(' [BLANK_AUDIO]');
  await recordSpeech(phone);
  await phone.sees(/^We didn’t hear anything/);

  await phone.page.evaluate(() => (globalThis.muted = true));
  await recordSpeech(phone);
  await phone.sees(/^We didn’t hear anything/);
  expect(speech.requests).toHaveLength(1);
});

test('a slow answer can be cancelled, and a refused one tried again', async ({ phone, server }) => {
  const { speech } = server.standIns;
  await openVoice(phone, server);
  speech.script({ hang: true }, { status: 500 }, 'Twelve bucks at Taco Bell');

  await recordSpeech(phone);
  await expect.poll(() => speech.requests).toHaveLength(1);
  await phone.tap('Cancel');

  await recordSpeech(phone);
  await phone.sees('Voice logging isn’t working right now. Please try again.');
  await expect(phone.button('Manual')).toBeVisible();
  await phone.tap('Try again');

  await expect(phone.field('Merchant')).toHaveValue('Taco Bell');
  expect(speech.requests[2].file.size).toBe(speech.requests[1].file.size);
});

test('closing the screen frees the microphone and sends nothing', async ({ phone, server }) => {
  await openVoice(phone, server);
  await phone.tap('Hands-free');
  await waitForFirstSecond(phone);
  await phone.tap('Close');

  const isListening = () => globalThis.tracks.some((track) => track.readyState === 'live');
  await expect.poll(() => phone.page.evaluate(isListening)).toBe(false);
  await phone.tap('Add a purchase');
  await expect(phone.heading('Add a purchase')).toBeVisible();
  expect(server.standIns.speech.requests).toEqual([]);
});

test('offline, it says so and offers Manual', async ({ phone, server }) => {
  await openVoice(phone, server);
  await phone.setOffline(true);

  await phone.sees('You’re offline');
  await expect(phone.button('Try again')).toBeVisible();
  await phone.tap('Manual');
  await expect(phone.heading('New purchase')).toBeVisible();
});

test('a denied microphone offers Settings and Manual', async ({ phone, server, context }) => {
  await context.clearPermissions();
  await openVoice(phone, server);

  await phone.sees('The microphone is off');
  await phone.tap('Open Settings');
  await phone.sees(/icon beside the address bar/);
  await phone.tap('Manual');
  await expect(phone.heading('New purchase')).toBeVisible();
});
