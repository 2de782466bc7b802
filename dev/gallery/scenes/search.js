// Gallery scenes of search.

function searchFor(text) {
  return ['Search', { label: 'Name, note, reference or amount', text }];
}

export default [
  { name: 'search-empty', steps: ['Search'] },
  { name: 'search-results', steps: searchFor('papa'), height: 1300 },
  { name: 'search-other-script', steps: searchFor('sharma') },
  { name: 'search-filtered', steps: [...searchFor('papa'), { role: 'radio', name: 'Payments' }] },
  { name: 'search-no-match', steps: searchFor('zzz') },
];
