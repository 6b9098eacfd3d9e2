import { en } from './en';
import { zhHans } from './zh-hans';

/** Maps each key path to the sorted placeholder names of its string. */
function listPlaceholders(node, path = '') {
  if (typeof node === 'string') return { [path]: [...new Set(node.match(/{{\w+}}/g))].sort() };
  const children = Object.entries(node).filter(([key]) => !key.endsWith('_one'));
  return Object.assign(
    {},
    ...children.map(([key, child]) => listPlaceholders(child, `${path}.${key}`)),
  );
}

test('Chinese has the same keys and placeholders as English', () => {
  expect(listPlaceholders(zhHans)).toEqual(listPlaceholders(en));
});
