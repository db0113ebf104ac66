export const charts = {
  noData: 'No data',
  noDataForPeriod: 'No data for this period',
  summary: {
    period: '{{label}}, from {{start}} to {{end}}.',
    latest: 'Latest: {{value}}.',
    highest: 'Highest: {{value}}, {{time}}.',
    lowest: 'Lowest: {{value}}, {{time}}.',
    reference: '{{label}}: {{value}}.',
    missing_one: '{{count}} value is missing.',
    missing_other: '{{count}} values are missing.',
  },
};
