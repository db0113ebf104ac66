import { fireEvent, screen } from '@testing-library/react-native';

import { THEMES } from '../src/theme';
import { launchApp } from './support/launchApp';

async function openSettings() {
  const app = await launchApp();
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  await screen.findByRole('heading', { name: 'Settings' });
  return app;
}

it('changes the language at once', async () => {
  await openSettings();

  fireEvent.press(screen.getByRole('radio', { name: 'ไทย' }));

  expect(await screen.findByRole('heading', { name: 'ตั้งค่า' })).toBeVisible();
});

it('keeps the theme after a restart', async () => {
  const app = await openSettings();
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  await app.restart();

  expect(screen.getByRole('heading', { name: 'Pinned' })).toHaveStyle({ color: THEMES.dark.colors.text });
});

it('applies the theme to what the platform draws', async () => {
  const { device } = await openSettings();

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(device.appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  expect(device.appearance.setBackgroundColor).toHaveBeenLastCalledWith(THEMES.dark.colors.page);
});

it('shows the version', async () => {
  await openSettings();

  expect(screen.getByText('Kilopost version 1.2.3')).toBeVisible();
});

it('opens the privacy and data sources page', async () => {
  await openSettings();

  fireEvent.press(screen.getByText('Privacy and data sources'));

  expect(await screen.findByRole('heading', { name: 'Data sources' })).toBeVisible();
});
