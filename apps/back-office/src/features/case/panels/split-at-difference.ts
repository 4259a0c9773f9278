/** Splits `text` around the part that remains once its common ends with `other` are removed. */
export function splitAtDifference(
  text: string,
  other: string,
): [prefix: string, difference: string, suffix: string] {
  const characters = Array.from(text);
  const otherCharacters = Array.from(other);
  const start = countCommonPrefix(characters, otherCharacters);
  const suffixLength = countCommonPrefix(
    characters.slice(start).reverse(),
    otherCharacters.slice(start).reverse(),
  );
  const end = characters.length - suffixLength;
  return [
    characters.slice(0, start).join(''),
    characters.slice(start, end).join(''),
    characters.slice(end).join(''),
  ];
}

function countCommonPrefix(first: string[], second: string[]): number {
  const mismatchIndex = first.findIndex((character, index) => character !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}
