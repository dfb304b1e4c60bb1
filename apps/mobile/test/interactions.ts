import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './render-app';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Sets a slider as a screen reader does, one step at a time. */
export async function setSlider(label: string, value: number): Promise<void> {
  const slider = screen.getByRole('adjustable', { name: label });
  do {
    const actionName = slider.props['aria-valuenow'] < value ? 'increment' : 'decrement';
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  } while (slider.props['aria-valuenow'] !== value);
  await flushUpdates();
}

/** Rates every symptom 0 in the open entry form and saves it. */
export async function saveAllClearEntry(): Promise<void> {
  await pressControl('All clear: skin');
  await pressControl('All clear: joints and nails');
  await pressControl('Save');
}
