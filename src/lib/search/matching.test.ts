import { matchesQuery, splitByMatch } from './matching';

function markMatches(text: string, query: string): string {
  return splitByMatch(text, query)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each(['’t hoekje', 't hoekje', "CAFE 't", 'hoekje cafe'])('matches %s in a title', (query) => {
  expect(matchesQuery("Café 't Hoekje", query)).toBe(true);
});

it.each(['%', '_', '\0', '🐕', '.*'])('matches nothing for %j', (query) => {
  expect(matchesQuery("Café 't Hoekje 🐕", query)).toBe(false);
});

it.each([
  ['Gent-Sint-Pieters', 'sint pie', 'Gent-[Sint-Pie]ters'],
  ['Liège', 'liege', '[Liège]'],
  ['Ĳmuiden', 'ijm', '[Ĳm]uiden'],
  ['3511 AB', '3511ab', '[3511 AB]'],
  ['Oudegracht 99', '99 oudegracht utrecht', '[Oudegracht] [99]'],
  ['Spark Park', 'park', 'Spark [Park]'],
  ['🐕 Kraan', 'kra', '🐕 [Kra]an'],
  ['Utrecht', 'utrehct', 'Utrecht'],
  ['Utrecht', '%', 'Utrecht'],
])('marks the match in %s for %s', (text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});
