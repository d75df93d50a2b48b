import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readableMerchant } from '../descriptors.js';
import { similarMerchants } from '../merchants.js';
import { paymentAppIn, peerPaymentName, personOf } from '../peer-payments.js';

test('a descriptor loses its wording, processor, references and place', () => {
  for (const [descriptor, name] of [
    ["TRADER JOE'S #552 DAVIS CA", "Trader Joe's"],
    ['SQ *CAMPUS CAFE', 'Campus Cafe'],
    ['TST* FREEBIRDS ISLA VISTA CA', 'Freebirds'],
    ['PURCHASE AUTHORIZED ON 10/04 PHILZ COFFEE SAN DIEGO CA S58627 CARD 4410', 'Philz Coffee'],
    ['CHECKCARD 1004 IN-N-OUT WESTWOOD LOS ANGELES CA 2469216', 'In-N-Out Westwood'],
    ['POS Debit - Visa Check Card 4410 - RALPHS 0759 310-555-0100 CA', 'Ralphs'],
    ['UCLA STORE DES:PAYMENT ID:99120 INDN:SAM LEE', 'UCLA Store'],
    ['PAYPAL *STEAM GAMES 4029357733 WA', 'Steam Games'],
    ['AMZN Mktp US*2K4LL09 Amzn.com/bill WA', 'Amazon'],
    ['CHEWY.COM 800-555-0199 FL', 'Chewy'],
    ['99 RANCH MARKET #1771', '99 Ranch Market'],
    ['FOREVER 21', 'Forever 21'],
    ['SAIGON BANH MI', 'Saigon Banh Mi'],
    ['7-ELEVEN 33019', '7-Eleven'],
    ['CAFÉ ROMA', 'Café Roma'],
    ['PURCHASE', 'Purchase'],
  ]) {
    assert.equal(readableMerchant(descriptor), name);
  }
});

test('a word that looks like a suffix is kept when it completes the name', () => {
  for (const [descriptor, expected] of [
    ['CITY OF SAN DIEGO CA', 'City of San Diego'],
    ['SQ *CAMPUS CAFE CA', 'Campus Cafe'],
    ['CREDIT CARD 4410 PAYMENT', 'Credit Card'],
    ['GIFT CARD 8812', 'Gift Card'],
  ]) {
    assert.equal(readableMerchant(descriptor), expected);
  }
});

test('a short name before a tracking number is not treated as a processor prefix', () => {
  assert.equal(readableMerchant('UPS*1Z999AA10 800-555-0100'), 'UPS');
});

test('a descriptor that would reduce to a fragment keeps its other words', () => {
  assert.equal(readableMerchant('FROM 0041 SHARE SAVINGS'), 'From Share Savings');
});

test('a payment between people is named for the person, when there is one', () => {
  for (const [descriptor, name] of [
    ['Zelle payment to Maya Chen 20931187', 'Zelle to Maya Chen'],
    ['ZELLE TO RUIZ ANA ON 10/05 REF #PP0DB FOR RENT', 'Zelle to Ruiz Ana'],
    ['Zelle Transfer Conf# k2m9xq; JORDAN PARK', 'Zelle to Jordan Park'],
    ['Zelle payment to Maya Chen for "rent"; Conf# a1b2c3', 'Zelle to Maya Chen'],
    ['VENMO *SAM LEE Visa Direct NY', 'Venmo to Sam Lee'],
    ['CASH APP*TOMAS DIAZ 8005550100 CA', 'Cash App to Tomas Diaz'],
    ['VENMO PAYMENT 1029384756 WEB ID: 3264681992', 'Venmo'],
    ['VENMO DES:PAYMENT ID:1029384 INDN:SAM LEE CO ID:32646 WEB', 'Venmo'],
    // The name after an ACH reference is the account holder's own.
    ['VENMO PAYMENT 261005 1029384756 SAM LEE', 'Venmo'],
    ['VENMO NEW YORK NY', 'Venmo'],
    ['CASH APP*CASH OUT SAN FRANCISCO CA', 'Cash App'],
  ]) {
    assert.equal(peerPaymentName(paymentAppIn(descriptor), descriptor, { sent: true }), name);
  }
  assert.equal(personOf('Cash App from Tomas Diaz'), 'Tomas Diaz');
  assert.equal(personOf('Venmo'), undefined);
});

test('names of one merchant are similar', () => {
  for (const [a, b] of [
    ['Trader Joes', "TRADER JOE'S #552 DAVIS CA"],
    ['Campus Café', 'SQ *CAMPUS CAFE'],
    ['in n out', 'In-N-Out Burger'],
    ['Walmart', 'Wal Mart Supercenter'],
    ['chickfila', 'CHICK-FIL-A #0231'],
    ['Chipolte', 'Chipotle Mexican Grill'],
    ['Shell gas', 'SHELL OIL 5744'],
    ['7-11', '7-ELEVEN 33019'],
    ['Peets', 'Peet’s Coffee & Tea'],
    ['The Habit', 'HABIT BURGER GRILL'],
    ['Barnes and Noble', 'BARNES & NOBLE #2201'],
    ['Blizzard Entertainment', 'BLIZZARD ENTERT'],
    ['CVS Pharmacy', 'CVS/PHARM 09142'],
    ['一兰拉面', '一兰拉面'],
  ]) {
    assert.ok(similarMerchants(a, b), `${a} is like ${b}`);
  }
});

test('a shared place, trade or beginning is no likeness', () => {
  for (const [a, b] of [
    ['Campus Barber', 'Campus Cafe'],
    ['Campus Store', 'Campus Cafe'],
    ['UCLA Store', 'UCLA Parking'],
    ['Campus Barber', 'Shell'],
    ['Davis Barber', "TRADER JOE'S #552 DAVIS CA"],
    ['Philz Coffee', 'Peet’s Coffee'],
    ['Joe’s Pizza', 'Trader Joe’s'],
    ['Apple', 'Applebee’s'],
    ['Subway', 'Safeway'],
    ['Lyft', 'Loft'],
    ['Market', 'Boston Market'],
    ['Zelle to Maya Chen', 'Zelle to Sam Lee'],
    ['???', '!!!'],
  ]) {
    assert.ok(!similarMerchants(a, b), `${a} is not like ${b}`);
  }
});

test('any name is like itself, and likeness runs both ways', () => {
  const name = fc.string({ unit: 'grapheme', maxLength: 30 });
  fc.assert(
    fc.property(
      name,
      name,
      (a, b) => similarMerchants(a, a) && similarMerchants(a, b) === similarMerchants(b, a),
    ),
    { seed: 3 },
  );
});
