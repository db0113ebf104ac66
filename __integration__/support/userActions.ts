import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, presses it, and lets the promises that the press starts settle. */
export async function pressByRole(role: 'button' | 'checkbox' | 'radio' | 'tab', name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export const pressButton = (name: string | RegExp) => pressByRole('button', name);
export const pressRadio = (name: string | RegExp) => pressByRole('radio', name);
export const pressTab = (name: string | RegExp) => pressByRole('tab', name);

export function typeSearchText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
