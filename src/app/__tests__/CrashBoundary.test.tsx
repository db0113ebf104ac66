import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { createI18n } from '../../i18n';
import { ThemeProvider } from '../../theme';
import { CrashBoundary } from '../CrashBoundary';

let isBroken;

function Content() {
  if (isBroken) throw new Error('Render failed');
  return <Text>Content</Text>;
}

beforeEach(async () => {
  isBroken = true;
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ThemeProvider scheme="light">
        <CrashBoundary>
          <Content />
        </CrashBoundary>
      </ThemeProvider>
    </I18nextProvider>,
  );
  await act(async () => logError.mockClear());
});

it('shows the crash screen after a render error', async () => {
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

it('mounts the content again on restart', async () => {
  isBroken = false;

  fireEvent.press(await screen.findByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
