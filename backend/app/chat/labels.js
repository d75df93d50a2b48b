/** A true figure can be put to the wrong use, so a reply carries the label of each one in it. */
import { foldText } from '@quarterjar/rules/text';
import { sentencesOf } from '../advice/fact-check.js';
import { amountsIn, convertNumberWords } from '../advice/numbers.js';

const wordsOf = (text) => foldText(text).split(' ');

/** Two figures may be equal by chance: take the label most like the sentence, then the first. */
function likeliest(figures, sentence) {
  const said = new Set(wordsOf(sentence));
  const likeness = ({ label }) =>
    wordsOf(label).filter((word) => said.has(word)).length / wordsOf(label).length;
  return figures.toSorted((a, b) => likeness(b) - likeness(a))[0];
}

/** `sources` are statements, and an earlier one’s figures win over a later one’s. */
export function figuresIn(text, sources) {
  const figures = sentencesOf(text).flatMap((sentence) =>
    amountsIn(convertNumberWords(sentence)).flatMap((amount) => {
      const equal = sources
        .map((source) => source.figures.filter(({ cents }) => Math.abs(cents) === amount))
        .find((found) => found.length > 0);
      return equal ? likeliest(equal, sentence) : [];
    }),
  );
  return distinct(figures);
}

export const distinct = (figures) => [
  ...new Map(figures.map((each) => [`${each.label} ${each.cents}`, each])).values(),
];
