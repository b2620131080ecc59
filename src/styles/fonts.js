/** Returns the family name of a file in src/assets/fonts for a script and a typography weight. */
export function getFontFamily(script, weight) {
  return `PlusJakartaSans-${weight}`;
}
