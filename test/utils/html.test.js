import { html } from '../../utils/html';

test('escapes text and attribute values', () => {
  const source = String(html`<p title="${'" onload="x'}">${'<b>Silva & Filhos</b>'}</p>`);

  expect(source).toBe('<p title="&quot; onload=&quot;x">&lt;b&gt;Silva &amp; Filhos&lt;/b&gt;</p>');
});

test('concatenates nested templates without escaping them again', () => {
  const items = ['a & b', 'c'].map((text) => html`<i>${text}</i>`);

  expect(String(html`<p>${items}</p>`)).toBe('<p><i>a &amp; b</i><i>c</i></p>');
});

test('renders 0, and nothing for null, undefined or false', () => {
  expect(String(html`<p>${0}${null}${undefined}${false}</p>`)).toBe('<p>0</p>');
});
