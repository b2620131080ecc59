/**
 * The signals that each type's classifier reads. `evidence` signals have non-negative weights and are
 * listed under the reason that the user sees, `support` signals have non-negative weights but cannot
 * raise a flag alone, and `against` signals have non-positive weights.
 */
export const SIGNAL_CATALOG = {
  passport: {
    evidence: {
      machineReadableZone: [
        'zoneNameLine',
        'zoneDataLine',
        'zoneCheckDigits',
        'zoneFillers',
      ],
      passportLabels: [
        'passportFields',
        'filledPassportFields',
        'titleWithDates',
      ],
    },
    support: [
      'passportTitle',
      'validityPeriod',
      'documentNumber',
      'typeAndCountryCode',
      'stateTitle',
    ],
    against: ['otherDocumentWords', 'prose', 'sourceCode', 'prices'],
  },
  card: {
    evidence: {
      cardNumber: [
        'numberLayout',
        'numberChecksum',
        'numberIssuer',

        'unexplainedNumber',
      ],
      cardSecurityCode: ['securityCode'],
      cardDetails: ['expiryDate', 'cardBackWords'],
    },
    support: [
      'numberProminence',
      'printOnColor',
      'expiryBelowNumber',
      'holderName',
      'expiryLabel',
      'cardBrand',
      'cardWords',
    ],
    against: [
      'maskedNumber',
      'receiptWords',
      'otherNumberWords',
      'manyNumbers',
      'prose',
      'denseText',
      'prices',
    ],
  },
  password: {
    evidence: {
      recoveryPhrase: [
        'seedWordRun',
        'seedWordSet',
        'numberedSeedWords',
        'titledWordList',
      ],
      backupCodes: ['backupCodeList'],
      wifiPassword: ['wifiCredentials'],
      passwordValue: [
        'passwordValue',
        'strongPasswordValue',
        'separatedPasswordValue',
        'accountCredentials',
      ],
      pinCode: ['pinValue'],
    },
    support: [],
    against: ['signInWords', 'sourceCode', 'prices', 'denseText'],
  },
};
