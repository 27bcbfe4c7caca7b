import { buildCallUrl, buildWhatsAppUrl } from '../../utils/phoneLinks';

test.each(['(19) 99999-0000', '019 99999 0000', '+55 19 99999-0000', '5519999990000'])(
  'the WhatsApp link for "%s" has the country code once',
  (phone) => {
    expect(buildWhatsAppUrl(phone)).toBe('https://wa.me/5519999990000');
  },
);

test('area code 55 is not taken for the country code', () => {
  expect(buildWhatsAppUrl('(55) 99999-0000')).toBe('https://wa.me/5555999990000');
});

test('a foreign number keeps its country code', () => {
  expect(buildWhatsAppUrl('+351 912 345 678')).toBe('https://wa.me/351912345678');
});

test('a number without an area code has no WhatsApp link', () => {
  expect(buildWhatsAppUrl('99999-0000')).toBeNull();
});

test('the call link keeps only digits and the plus sign', () => {
  expect(buildCallUrl('+55 (19) 99999-0000')).toBe('tel:+5519999990000');
});

test.each([
  ['(19) 99999-0000 / 3333-4444', 'tel:19999990000'],
  ['3333-4444 ramal 12', 'tel:33334444'],
  ['Casa 2, 3333-4444', 'tel:33334444'],
])('the call link for "%s" has only the first number', (phone, expectedUrl) => {
  expect(buildCallUrl(phone)).toBe(expectedUrl);
});

test('the WhatsApp link has only the first of two numbers', () => {
  expect(buildWhatsAppUrl('(19) 99999-0000 ou 3333-4444')).toBe('https://wa.me/5519999990000');
});
