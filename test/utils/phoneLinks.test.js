import { buildPhoneLinks } from '../../utils/phoneLinks';

test.each([
  ['(19) 99999-0000', '5519999990000'],
  ['019 99999 0000', '5519999990000'],
  ['+55 19 99999-0000', '5519999990000'],
  ['5519999990000', '5519999990000'],
  ['(55) 99999-0000', '5555999990000'],
  ['+351 912 345 678', '351912345678'],
  ['(19) 99999-0000 ou 3333-4444', '5519999990000'],
  ['(11) 3333-4444 - (11) 98765-4321', '5511987654321'],
  ['11 3333-4444, 11 98765-4321', '5511987654321'],
  ['11 3333-4444 11 98765-4321', '5511987654321'],
  ['(11) 3333-4444', '551133334444'],
])('WhatsApp opens "%s" as %s', (phone, expectedDigits) => {
  expect(buildPhoneLinks(phone, 'BR').whatsAppUrl).toBe(`https://wa.me/${expectedDigits}`);
});

test.each(['99999-0000', '(11) 3333-4444 / 98765-4321'])(
  '"%s" has no WhatsApp link, because the mobile number lacks its area code',
  (phone) => {
    expect(buildPhoneLinks(phone, 'BR').whatsAppUrl).toBeNull();
  },
);

test.each([
  ['+55 (19) 99999-0000', 'tel:+5519999990000'],
  ['(19) 99999-0000 / 3333-4444', 'tel:19999990000'],
  ['(11) 98765-4321 - (11) 3333-4444', 'tel:11987654321'],
  ['3333-4444 ramal 12', 'tel:33334444'],
  ['(11) 3333-4444 ext. 12', 'tel:1133334444'],
  ['Casa 2, 3333-4444', 'tel:33334444'],
])('a call to "%s" opens %s', (phone, expectedUrl) => {
  expect(buildPhoneLinks(phone, 'BR').callUrl).toBe(expectedUrl);
});

test.each(['não tem', 'apto 1234'])('"%s" has no links', (phone) => {
  expect(buildPhoneLinks(phone, 'BR')).toBeNull();
});

test("a national number belongs to the phone's region", () => {
  expect(buildPhoneLinks('912 345 678', 'PT').whatsAppUrl).toBe('https://wa.me/351912345678');
});

test.each(['US', null])(
  'a number that is invalid in region %s is read as Brazilian',
  (regionCode) => {
    expect(buildPhoneLinks('(19) 99999-0000', regionCode).whatsAppUrl).toBe(
      'https://wa.me/5519999990000',
    );
  },
);
