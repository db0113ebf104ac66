import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Circle, Polyline, Rect } from 'react-native-svg';

import { BarChart, LineChart, type ChartProps } from '..';
import { createI18n } from '../../../i18n';
import { HOUR_MS } from '../../../lib/time';

const START_TIME = Date.parse('2026-01-10T06:00:00+07:00');
const WIDTH = 300;

jest.mock('../../../hooks/useStores', () => ({ useNow: () => Date.parse('2026-01-10T12:00:00+07:00') }));
jest.mock('../../../hooks/useLanguage', () => ({ useLanguage: () => 'en' }));

function createProps(values: (number | null)[]): ChartProps {
  return {
    samples: values.map((value, index) => ({ time: START_TIME + index * HOUR_MS, value })),
    label: 'Vehicles per hour',
    formatValue: (value) => `${value} vehicles`,
  };
}

function renderChart(chart: ReactElement) {
  render(<I18nextProvider i18n={createI18n('en')}>{chart}</I18nextProvider>);
  const frame = screen.queryByRole('img');
  if (frame) fireEvent(frame, 'layout', { nativeEvent: { layout: { width: WIDTH } } });
}

function touchChart(locationX: number) {
  fireEvent(screen.getByRole('img'), 'responderGrant', { nativeEvent: { locationX } });
}

describe('BarChart', () => {
  it('has a spoken summary', () => {
    renderChart(<BarChart {...createProps([100, null, 900, 400])} reference={{ value: 1000, label: 'Usual peak' }} />);
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Vehicles per hour, from 06:00 to 09:00. Latest: 400 vehicles. Highest: 900 vehicles, 08:00. ' +
        'Lowest: 100 vehicles, 06:00. Usual peak: 1000 vehicles. 1 value is missing.',
    );
  });

  it('draws a bar for zero and a dot for a missing value', () => {
    renderChart(<BarChart {...createProps([0, null, 5])} />);
    expect(screen.UNSAFE_getAllByType(Rect)).toHaveLength(2);
    expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(1);
  });

  it.each([
    { locationX: 0, expected: '06:00 · 100 vehicles' },
    { locationX: WIDTH / 2, expected: '07:00 · No data' },
    { locationX: WIDTH, expected: '08:00 · 900 vehicles' },
  ])('reads "$expected" for a touch at $locationX', ({ locationX, expected }) => {
    renderChart(<BarChart {...createProps([100, null, 900])} />);
    touchChart(locationX);
    expect(screen.getByText(expected)).toBeVisible();
  });

  it('clears the readout when the page takes the touch to scroll', () => {
    renderChart(<BarChart {...createProps([100, 900])} />);
    touchChart(0);
    fireEvent(screen.getByRole('img'), 'responderTerminate');
    expect(screen.queryByText('06:00 · 100 vehicles')).toBeNull();
  });
});

describe('LineChart', () => {
  it('does not join values across a missing one', () => {
    renderChart(<LineChart {...createProps([1, 2, null, 3, 4])} />);
    expect(screen.UNSAFE_getAllByType(Polyline)).toHaveLength(2);
  });

  it('says when every value is missing', () => {
    renderChart(<LineChart {...createProps([null, null])} />);
    expect(screen.getByText('No data for this period')).toBeVisible();
  });
});
