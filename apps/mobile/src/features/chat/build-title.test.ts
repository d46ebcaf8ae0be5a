import { buildTitle } from './build-title';

test.each([
  ['  Brown\n\npatches \t again ', 'Brown patches again'],
  ['a'.repeat(41), 'a'.repeat(40)],
  [`${'a'.repeat(39)} b`, 'a'.repeat(39)],
  [`${'a'.repeat(39)}🌱`, 'a'.repeat(39)],
  [`${'a'.repeat(38)}🌱🌱`, `${'a'.repeat(38)}🌱`],
])('the title of %j is %j', (text, expectedTitle) => {
  expect(buildTitle(text)).toBe(expectedTitle);
});
