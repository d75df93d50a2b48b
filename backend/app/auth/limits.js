/** Throttles on guessing: tight by account, and loose by address, since a campus shares one. */
import { defineLimit, HOUR, MINUTE } from '../core/limits.js';
import { sha256 } from './sessions.js';

export const passwordGuesses = defineLimit({
  name: 'password',
  points: 10,
  seconds: 15 * MINUTE,
  keyOf: sha256,
  message: 'Too many tries. Wait 15 minutes, or reset your password.',
});

export const codeGuesses = defineLimit({
  name: 'code',
  points: 6,
  seconds: HOUR,
  keyOf: sha256,
  message: 'Too many wrong codes. Wait an hour, then ask for a new one.',
});

export const codeMailings = defineLimit({
  name: 'mail',
  points: 5,
  seconds: HOUR,
  keyOf: sha256,
  message: 'We’ve sent several codes already. Check your spam folder, or try again in an hour.',
});

export const triesByAddress = defineLimit({
  name: 'address',
  points: 2000,
  seconds: 10 * MINUTE,
  keyOf: (address) => sha256(String(address)),
  message: 'Too many sign-ins from this network. Please try again in a few minutes.',
});
