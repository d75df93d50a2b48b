/** Drives the Voice screen's record button. */
import { expect } from '@playwright/test';

export const waitForFirstSecond = (phone) => phone.sees(/^0:(?!00)\d\d of 0:30$/);

export async function holdRecordButton(phone) {
  await expect(phone.button('Hold to record')).toBeEnabled();
  await phone.button('Hold to record').hover();
  await phone.page.mouse.down();
  await waitForFirstSecond(phone);
}

export async function recordSpeech(phone) {
  await holdRecordButton(phone);
  await phone.page.mouse.up();
}
