import { buildFileName, foldText } from '../../utils/text';

test('foldText removes case, accents and extra spaces', () => {
  expect(foldText('  São   JOÃO d’Aliança ')).toBe('sao joao d’alianca');
});

test.each([
  ['Orçamento 14 Casa Ipê', 'Orçamento-14-Casa-Ipê.pdf'],
  ['../<b>Silva & Filhos</b>: 100%?', 'b-Silva-Filhos-b-100.pdf'],
  ['///', 'Esquadro.pdf'],
  ['a'.repeat(200), `${'a'.repeat(60)}.pdf`],
])('buildFileName turns "%s" into a safe name', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});
