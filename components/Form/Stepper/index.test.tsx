import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Stepper } from '.';

function MinutesStepper() {
  const [minutes, setMinutes] = useState(30);
  return (
    <Stepper
      label="time"
      value={minutes}
      valueText={`${minutes} min`}
      min={10}
      max={60}
      step={10}
      onChange={setMinutes}
    />
  );
}

test('announces a changed value, and not the initial one', async () => {
  render(<MinutesStepper />);

  fireEvent.press(await screen.findByRole('button', { name: 'Increase time' }));

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['40 min']]);
});
