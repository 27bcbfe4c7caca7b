// Brazil's CPF identifies a person. A CNPJ identifies a company, and may contain letters.
const FORMATS = {
  cpf: { pattern: /^(\d{3})(\d{3})(\d{3})(\d{2})$/, mask: '$1.$2.$3-$4', maxWeight: 11 },
  cnpj: {
    pattern: /^([\dA-Z]{2})([\dA-Z]{3})([\dA-Z]{3})([\dA-Z]{4})(\d{2})$/,
    mask: '$1.$2.$3/$4-$5',
    maxWeight: 9,
  },
};
const MIN_WEIGHT = 2;
const MODULUS = 11;

/** The weights rise from the last character, and start again after maxWeight. */
function appendCheckDigit(characters, maxWeight) {
  const weightedSum = [...characters].reverse().reduce((total, character, index) => {
    const weight = MIN_WEIGHT + (index % (maxWeight - MIN_WEIGHT + 1));
    return total + weight * (character.charCodeAt(0) - '0'.charCodeAt(0));
  }, 0);
  const remainder = weightedSum % MODULUS;
  return characters + (remainder < 2 ? 0 : MODULUS - remainder);
}

/** Returns { type, characters, formattedText, isValid }, or null if text has neither form. */
export function parseTaxId(text) {
  const characters = text.toUpperCase().replace(/[\s.,/–-]/g, '');
  const type = Object.keys(FORMATS).find((key) => FORMATS[key].pattern.test(characters));
  if (!type) return null;

  const { pattern, mask, maxWeight } = FORMATS[type];
  const expectedCharacters = appendCheckDigit(
    appendCheckDigit(characters.slice(0, -2), maxWeight),
    maxWeight,
  );
  // One repeated digit passes the arithmetic, but is never issued.
  const isValid = characters === expectedCharacters && new Set(characters).size > 1;
  return { type, characters, formattedText: characters.replace(pattern, mask), isValid };
}

/** Returns a valid CPF or CNPJ with its punctuation, and any other tax ID as typed. */
export function formatTaxId(text) {
  const taxId = parseTaxId(text);
  return taxId?.isValid ? taxId.formattedText : text;
}

/** Returns 'format', 'checkDigit' or null. Only a workshop that sells in reais has its IDs checked. */
export function findTaxIdErrorCode(text, currency) {
  if (!text?.trim() || currency !== 'BRL') return null;
  const taxId = parseTaxId(text);
  if (!taxId) return 'format';
  return taxId.isValid ? null : 'checkDigit';
}
