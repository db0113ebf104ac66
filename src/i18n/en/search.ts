export const search = {
  groups: { roads: 'Roads', provinces: 'Provinces', places: 'Places' },
  prompt: 'Find a road, province or place',
  promptHint: 'Type {{minLength}} or more characters. For a road, its four digits are enough.',
  floodedProvinces: 'Most flooded provinces',
  floodedCount: '{{floodedCount, number}} flooded',
  showAll: 'Show all {{resultCount}}',
  noResults: 'Nothing found for “{{text}}”',
  noResultsHint: 'Check the spelling, or try the road’s four digits or the name in Thai.',
  clear: 'Clear search',
  savedResults: 'Still searching. These matches are saved on this phone.',
};
