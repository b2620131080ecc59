import fc from 'fast-check';
import {createPhraseCounter} from '../../../src/services/sensitive/matchPhrases';
import {measureSignals} from '../../../src/services/sensitive/measureSignals';
import {computeCheckDigit} from '../../../src/services/sensitive/signals/machineReadableZone';
import {createOcrRows} from '../../support/ocrRows';

test('computes the check digit of the ICAO specimen number', () => {
  expect(computeCheckDigit('L898902C3')).toBe(6);
});

test('gives a zone with wrong check digits no check-digit evidence', () => {
  expect(
    measureSignals(
      createOcrRows(['L898902C30UTO7408120F1204150<<<<<<<<<<<<<<10']),
    ).zoneCheckDigits,
  ).toBe(0);
});

test('matches a long phrase with one OCR error', () => {
  expect(createPhraseCounter('nationality')('xxnatlonalityxx')).toBe(1);
});

test('matches a short phrase only exactly', () => {
  expect(createPhraseCounter('debit')('debut')).toBe(0);
});

test('keeps every signal between 0 and 1 for any text', () => {
  const fragment = fc.oneof(
    fc.string({unit: 'grapheme'}),
    fc.constantFrom('Password', ':', 'PIN', '4111 ', '<<', 'P<UTO', '12/30'),
  );
  const cell = fc
    .array(fragment, {minLength: 1})
    .map(fragments => fragments.join(''));
  fc.assert(
    fc.property(
      fc.array(fc.array(cell, {minLength: 1, maxLength: 3})),
      lines => {
        const outliers = Object.values(
          measureSignals(createOcrRows(lines)),
        ).filter(value => !(value >= 0 && value <= 1));
        expect(outliers).toEqual([]);
      },
    ),
  );
});
