const SHEET_PRICES = [
  { thicknessMm: 6, finish: 'white', priceCents: 16900 },
  { thicknessMm: 15, finish: 'white', priceCents: 24900 },
  { thicknessMm: 18, finish: 'white', priceCents: 29900 },
  { thicknessMm: 6, finish: 'coloured', priceCents: 27900 },
  { thicknessMm: 15, finish: 'coloured', priceCents: 39900 },
  { thicknessMm: 18, finish: 'coloured', priceCents: 46900 },
  { thicknessMm: 6, finish: 'woodgrain', priceCents: 29900 },
  { thicknessMm: 15, finish: 'woodgrain', priceCents: 42900 },
  { thicknessMm: 18, finish: 'woodgrain', priceCents: 49900 },
];

export const SAMPLE_DECORS = {
  freijo: { id: 'sample-freijo', finish: 'woodgrain', name: 'Freijó', color: '#B98B5E' },
  sage: { id: 'sample-sage', finish: 'coloured', name: 'Verde Sálvia', color: '#8FA8A0' },
  graphite: { id: 'graphite', finish: 'coloured', name: null, color: '#5A5E64' },
  oak: { id: 'oak', finish: 'woodgrain', name: null, color: '#BF9C6B' },
};

const HARDWARE_PRICES = {
  hinge: 890,
  slide: 3490,
  handle: 1800,
  foot: 650,
  shelfPin: 40,
  flapStay: 1490,
  rod: 2500,
  rodSupport: 350,
  slidingKit: 11900,
  slidingTrack: 4500,
  straightener: 7900,
  shelfBracket: 1400,
  doorFrame: 5500,
  dishRack: 18900,
};

export function describeWorkshop({ terms, clauses }) {
  return {
    sheetPrices: SHEET_PRICES,
    settings: {
      workshopName: 'Marcenaria Cedro',
      phone: '(19) 90000-0100',
      address: 'Rua das Oficinas, 120 · Campinas, SP',
      bandPriceCentsPerM: 220,
      glassPriceCentsPerM2: 22000,
      mirrorPriceCentsPerM2: 30000,
      hardwarePrices: HARDWARE_PRICES,
      defaultMarginPct: 35,
      defaultTerms: { ...terms, validityDays: 15 },
      clauses,
      pixAccount: {
        keyType: 'email',
        pixKey: 'cedro@example.com',
        payeeName: 'Marcenaria Cedro',
        city: 'Campinas',
      },
    },
  };
}
