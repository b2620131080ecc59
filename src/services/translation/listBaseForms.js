function removePrefixes(word, {prefixes, minStemLength}) {
  return prefixes
    .filter(
      prefix =>
        word.startsWith(prefix) && word.length - prefix.length >= minStemLength,
    )
    .map(prefix => word.slice(prefix.length));
}

function replaceSuffixes(word, {suffixes, minStemLength}) {
  return suffixes
    .filter(
      ([suffix]) =>
        word.endsWith(suffix) && word.length - suffix.length >= minStemLength,
    )
    .map(
      ([suffix, replacement]) => word.slice(0, -suffix.length) + replacement,
    );
}

/** The folded `word`, then each form that the grammar's affix rules could have inflected it from. */
export function listBaseForms(word, grammar) {
  let forms = [word, ...removePrefixes(word, grammar)];
  for (let depth = 0; depth < grammar.suffixDepth; depth++) {
    forms = [
      ...new Set([
        ...forms,
        ...forms.flatMap(form => replaceSuffixes(form, grammar)),
      ]),
    ];
  }
  return forms;
}
