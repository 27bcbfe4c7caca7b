import { buildPixPayload, parsePixKey } from '../../../lib/payments/pix';

const ACCOUNT = { pixKey: 'oficina@example.com', payeeName: 'Marcenaria Ipê', city: 'São Paulo' };

describe('buildPixPayload', () => {
  test("reproduces the central bank's example", () => {
    const pixKey = '123e4567-e12b-12d1-a456-426655440000';

    expect(buildPixPayload({ pixKey, payeeName: 'Fulano de Tal', city: 'BRASILIA' })).toBe(
      '00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-4266554400005204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D',
    );
  });

  test('writes the amount, drops accents and keeps the leading zero of the CRC', () => {
    expect(buildPixPayload({ ...ACCOUNT, amountCents: 115012, reference: 'ORC11' })).toBe(
      '00020126410014br.gov.bcb.pix0119oficina@example.com52040000530398654071150.125802BR5914Marcenaria Ipe6009Sao Paulo62090505ORC1163040DE6',
    );
  });

  test.each([
    [{ payeeName: '🪚 Móveis Planejados Conceição e Filhos' }, '5925Moveis Planejados Conceic60'],
    [{ city: 'São José dos Campos' }, '6015Sao Jose dos Ca62'],
    [{ reference: 'Orçamento 14/2027' }, '62190515Orcamento14202763'],
    [{ amountCents: 5 }, '54040.0558'],
    [{ amountCents: 9999999999 }, '541199999999.9958'],
  ])('writes %j as %s', (fields, expectedText) => {
    expect(buildPixPayload({ ...ACCOUNT, ...fields })).toContain(expectedText);
  });
});

test.each([
  ['cpf', '111.444.777-35', '11144477735'],
  ['cpf', '111.444.777-36', null],
  ['cpf', '11.222.333/0001-81', null],
  ['cnpj', '12.abc.345/01de-35', '12ABC34501DE35'],
  ['phone', '(19) 99876-5432', '+5519998765432'],
  ['phone', '+55 19 99876 5432', '+5519998765432'],
  ['phone', '99876-5432', null],
  ['email', ' Oficina@Example.com ', 'oficina@example.com'],
  ['email', `${'a'.repeat(66)}@example.com`, null],
  ['random', '123E4567-E12B-12D1-A456-426655440000', '123e4567-e12b-12d1-a456-426655440000'],
  ['random', '123e4567', null],
])('parsePixKey reads the %s key "%s" as %s', (keyType, text, expectedKey) => {
  expect(parsePixKey(keyType, text)).toBe(expectedKey);
});
