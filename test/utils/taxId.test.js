import { findTaxIdErrorCode, formatTaxId } from '../../utils/taxId';

test.each([
  ['111.444.777-35', null],
  ['111 444 777 35', null],
  ['11.222.333/0001-81', null],
  ['12.ABC.345/01DE-35', null],
  ['12abc34501de35', null],
  ['', null],
  ['111.444.777-53', 'checkDigit'],
  ['111.111.111-11', 'checkDigit'],
  ['12.ABC.345/01DF-35', 'checkDigit'],
  ['111.444.777-3', 'format'],
  ['12.ABC.345/01DE-3A', 'format'],
])('the tax ID "%s" has the error code %s', (text, expectedCode) => {
  expect(findTaxIdErrorCode(text, 'BRL')).toBe(expectedCode);
});

test('a workshop outside Brazil gets no warning', () => {
  expect(findTaxIdErrorCode('PT 123456789', 'EUR')).toBeNull();
});

test.each([
  ['11144477735', '111.444.777-35'],
  ['12abc34501de35', '12.ABC.345/01DE-35'],
  ['PT 123456789', 'PT 123456789'],
  ['12345678901', '12345678901'],
])('prints "%s" as "%s"', (text, expectedText) => {
  expect(formatTaxId(text)).toBe(expectedText);
});
