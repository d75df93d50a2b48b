/** Visits every screen of the app. Each function calls `onScreen(name)` while a screen is shown. */
import { expect } from '@playwright/test';
import { createDemoStudent } from '../../../dev/demo/index.js';

/** The demo student's modal screens by tab, each as `[name, button that opens it, nested screens]`. */
const MODALS_BY_TAB = {
  Home: [
    ['Add', 'Add a purchase'],
    ['Chat', 'Chat'],
    ['Duplicate', 'Review'],
    ['Bank row', /^Chipotle Food · Bank/],
    ['Editor', /^Trader Joes/, [['Split', /^Split/]]],
    [
      'Settings',
      'Settings',
      [
        ['Linked banks', /^Linked banks/],
        ['Campus', /^Campus UC/],
        ['Check-in time', /^Check-in time/],
        ['Privacy', /^Privacy/],
        ['Plan', /^Plan/],
        ['Change e-mail', 'Change e-mail'],
        ['Change password', 'Change password'],
        ['Delete account', 'Delete account'],
      ],
    ],
  ],
  Activity: [['Category filter', /All categories/]],
  Insights: [],
  Advice: [],
  Budgets: [
    ['Runway', /After bills and goals/, [['Term', 'Edit term']]],
    ['Weekly limit', /^Weekly limit/],
    ['Budget', 'Add a budget'],
    ['Goal', 'Add a goal'],
    ['Deposit', /^Road trip/],
    ['Bills', /^Bills & subscriptions/, [['Bill', 'Add a bill']]],
    ['Owed to you', /^Owed to you/, [['Friend', /^Sam/]]],
    ['Meal plan', 'Edit dining dollars'],
    ['Meal plan balance', 'Update balance'],
  ],
  Tips: [],
};

export async function openDemoStudent(phone, server) {
  const demo = await createDemoStudent(server);
  const { id } = await demo.get('/profile');
  await phone.open({ id, token: demo.token });
  await phone.sees('Latest');
}

async function visitModals(phone, modals, onScreen) {
  for (const [name, button, nestedModals = []] of modals) {
    await phone.tap(button);
    await expect(phone.button('Close')).toBeVisible();
    await onScreen(name);
    await visitModals(phone, nestedModals, onScreen);
    await phone.tap('Close');
  }
}

export async function visitSignedInScreens(phone, server, onScreen) {
  await phone.page.context().grantPermissions(['microphone', 'camera']);
  await openDemoStudent(phone, server);

  for (const choice of ['Speak', 'Scan receipt', 'Manual']) {
    await phone.tap('Add a purchase');
    await visitModals(phone, [[choice, new RegExp(`^${choice}`)]], onScreen);
  }
  for (const [tab, modals] of Object.entries(MODALS_BY_TAB)) {
    await phone.openTab(tab);
    await onScreen(tab);
    await visitModals(phone, modals, onScreen);
  }
}

export async function visitFirstRunScreens(phone, server, onScreen) {
  await phone.open();
  await expect(phone.button('Create account')).toBeVisible();
  await onScreen('Welcome');
  await phone.tap('Create account');
  await onScreen('Sign up');
  await phone.tap('Back');
  await phone.tap('Sign in');
  await onScreen('Sign in');
  await phone.tap('Forgot password?');
  await onScreen('Forgot password');

  await phone.open(await server.signUp({ onboarding_step: 1 }));
  await phone.radio('UCLA').click();
  await onScreen('Onboarding 1');
  for (const step of [2, 3]) {
    await phone.tap('Continue');
    await phone.sees(`Step ${step} of 3`);
    await onScreen(`Onboarding ${step}`);
  }
}
