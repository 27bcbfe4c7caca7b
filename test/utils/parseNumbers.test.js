import { assert, constantFrom, integer, property } from 'fast-check';
import { MAX_AMOUNT_CENTS } from '../../constants/limits';
import { createFormatters } from '../../utils/formatters';
import {
  parseKerfMm,
  parseLengthMm,
  parseMoneyCents,
  parsePercent,
  parseQuantity,
} from '../../utils/parseNumbers';

describe('parseLengthMm', () => {
  test.each([
    '2450',
    ' 2450 mm',
    '2450mm',
    '2.450',
    '2,450',
    '2 450',
    '245 cm',
    '245,0cm',
    '2,45 m',
    '2.450 M',
    '2450,0 mm',
    '2450\u00a0mm',
  ])('reads "%s" as 2450', (text) => {
    expect(parseLengthMm(text)).toEqual({ lengthMm: 2450 });
  });

  test.each([
    ['1', 1],
    ['10.000', 10000],
    ['10 m', 10000],
    [',6 m', 600],
    ['1,001 m', 1001],
  ])('reads "%s" as %d', (text, lengthMm) => {
    expect(parseLengthMm(text)).toEqual({ lengthMm });
  });

  test.each([
    ['', 'required'],
    ['2,45', 'missingUnit'],
    ['12.5', 'missingUnit'],
    ['0.600', 'missingUnit'],
    ['12.5 mm', 'fractionalMm'],
    ['2,4505 m', 'fractionalMm'],
    ['1.000 cm', 'ambiguousSeparator'],
    ['0', 'lengthTooSmall'],
    ['10001', 'lengthTooLarge'],
    ['-5', 'negative'],
    ['abc', 'notNumber'],
    ['24 50', 'notNumber'],
    ['1e3', 'notNumber'],
  ])('rejects "%s" with %s', (text, errorCode) => {
    expect(parseLengthMm(text)).toEqual({ errorCode });
  });

  test('rejects a fraction with fractionalMm when maxMm is under a metre', () => {
    expect(parseLengthMm('3,2', { maxMm: 10 })).toEqual({ errorCode: 'fractionalMm' });
  });

  test('accepts 0 when minMm is 0', () => {
    expect(parseLengthMm('0', { minMm: 0 })).toEqual({ lengthMm: 0 });
  });
});

describe('parseMoneyCents', () => {
  test.each([
    ['1.234,56', 123456],
    ['1,234.56', 123456],
    ['1234,56', 123456],
    ['R$ 1234.56', 123456],
    ['200', 20000],
    ['1.234', 123400],
    ['0', 0],
    ['19,9', 1990],
    [',50', 50],
    ['200,', 20000],
    ['1.234.567', 123456700],
    ["1'200.00", 120000],
  ])('reads "%s" as %d cents', (text, amountCents) => {
    expect(parseMoneyCents(text)).toEqual({ amountCents });
  });

  test.each([
    ['', 'required'],
    ['-5', 'negative'],
    ['1.234.56', 'notNumber'],
    ['duzentos', 'notNumber'],
    ['0,125', 'tooManyDecimals'],
    ['100000000', 'amountTooLarge'],
  ])('rejects "%s" with %s', (text, errorCode) => {
    expect(parseMoneyCents(text)).toEqual({ errorCode });
  });

  test.each([
    [',', '1.250', { amountCents: 125000 }],
    [',', '1,250', { errorCode: 'ambiguousSeparator' }],
    ['.', '1,250', { amountCents: 125000 }],
    ['.', '1.250', { errorCode: 'ambiguousSeparator' }],
  ])('with the decimal separator "%s" reads "%s" as %j', (decimalSeparator, text, expected) => {
    expect(parseMoneyCents(text, decimalSeparator)).toEqual(expected);
  });

  test('reads back every amount that the app formats', () => {
    const formatters = ['pt-BR', 'pt-PT', 'en-US', 'en-GB', 'en-ZA', 'en-CH', 'en-IN'].flatMap(
      (locale) =>
        ['BRL', 'USD', 'EUR', 'GBP'].map((currency) => createFormatters({ locale, currency })),
    );

    assert(
      property(
        constantFrom(...formatters),
        integer({ min: 0, max: MAX_AMOUNT_CENTS }),
        ({ formatMoney, formatAmount, decimalSeparator }, amountCents) => {
          for (const text of [formatMoney(amountCents), formatAmount(amountCents)]) {
            expect(parseMoneyCents(text, decimalSeparator)).toEqual({ amountCents });
          }
        },
      ),
    );
  });
});

test.each([
  ['4,4', { lengthMm: 5, isRoundedUp: true }],
  ['3.2 mm', { lengthMm: 4, isRoundedUp: true }],
  ['0,44 cm', { lengthMm: 5, isRoundedUp: true }],
  ['4,0', { lengthMm: 4, isRoundedUp: false }],
  ['0', { lengthMm: 0, isRoundedUp: false }],
  ['20,1', { errorCode: 'lengthTooLarge' }],
  ['-3', { errorCode: 'negative' }],
])('parseKerfMm reads "%s" as %j', (text, expected) => {
  expect(parseKerfMm(text, { maxMm: 20 })).toEqual(expected);
});

describe('parsePercent', () => {
  test.each([
    ['30', 30],
    ['30 %', 30],
    ['12,5', 12.5],
    ['7.25%', 7.25],
  ])('reads "%s" as %d', (text, percent) => {
    expect(parsePercent(text)).toEqual({ percent });
  });

  test.each([
    ['-1', 'negative'],
    ['1.000', 'ambiguousSeparator'],
    ['0,125', 'tooManyDecimals'],
    ['1001', 'percentTooLarge'],
  ])('rejects "%s" with %s', (text, errorCode) => {
    expect(parsePercent(text)).toEqual({ errorCode });
  });
});

test.each([
  ['2,5', ',', { quantity: 2.5 }],
  ['2.5 m', ',', { quantity: 2.5 }],
  ['2,485', ',', { quantity: 2.485 }],
  ['2.485', '.', { quantity: 2.485 }],
  ['1.200,5', ',', { quantity: 1200.5 }],
  ['2.485', ',', { errorCode: 'ambiguousSeparator' }],
  ['0', ',', { errorCode: 'quantityRange' }],
  ['0,0001', ',', { errorCode: 'quantityRange' }],
  ['100001', ',', { errorCode: 'quantityRange' }],
  ['-1', ',', { errorCode: 'negative' }],
])(
  'parseQuantity reads "%s" with the decimal separator "%s" as %j',
  (text, separator, expectedResult) => {
    expect(parseQuantity(text, separator)).toEqual(expectedResult);
  },
);
