import { toSafeFileName } from '../fileName';

test.each([
  ['Meera & Arjun (2027).zip', 'Meera & Arjun (2027).zip'],
  ['मीरा की शादी.pdf', 'मीरा की शादी.pdf'],
  ['../../bills/a\\b.pdf', 'bills a b.pdf'],
  ['50% "off"?\n[1]#\u202f.jpg', '50 off 1.jpg'],
  ['///.csv', 'Toran.csv'],
  [`${'🎉'.repeat(100)}.zip`, `${'🎉'.repeat(60)}.zip`],
])('%j becomes %j', (name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});
