/** Mends the slips that OCR makes in words. */

/** "GR0UT" and "Chi1i": a digit between letters is the letter that it looks like. */
export const mendLetters = (text) =>
  text
    .replace(/(?<=[A-Z])0{1,2}(?=[A-Z])|(?<=[A-Z]{2})0\b|(?<![\w.])0(?=[A-Za-z]{3})/g, (zeros) =>
      'O'.repeat(zeros.length),
    )
    .replace(/(?<=[A-Za-z])0(?=[a-z])|(?<=[a-z]{3})0\b/g, 'o')
    .replace(/(?<=[A-Za-z])1{1,2}(?=[a-z])|(?<=[A-Za-z][aeiou])11\b/g, (ones) =>
      'l'.repeat(ones.length),
    )
    .replace(/^E[1I](?= [A-Z][a-z])/, 'El');

export const letterCount = (text) => text.replace(/\P{L}/gu, '').length;
