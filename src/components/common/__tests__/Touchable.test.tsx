import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from '../Touchable';

let testStartMs = 0;

function tapControl(label, offsetMs, pageX) {
  const control = screen.getByLabelText(label);
  fireEvent(control, 'touchStart', {
    timeStamp: testStartMs + offsetMs,
    nativeEvent: { changedTouches: [{ pageX, pageY: 0 }] },
  });
  fireEvent.press(control);
}

function renderControls() {
  const pressedLabels = [];
  testStartMs += 10_000;
  render(
    <>
      {['save', 'delete', 'increment'].map(label => (
        <Touchable
          key={label}
          aria-label={label}
          isRepeatable={label === 'increment'}
          onPress={() => pressedLabels.push(label)}
        />
      ))}
    </>,
  );
  return pressedLabels;
}

test.each([
  ['save', 'save', 150, 5, ['save']],
  ['save', 'delete', 150, 5, ['save']],
  ['save', 'increment', 150, 5, ['save']],
  ['save', 'delete', 400, 5, ['save', 'delete']],
  ['save', 'delete', 150, 100, ['save', 'delete']],
  ['increment', 'increment', 150, 5, ['increment', 'increment']],
])(
  'tapping %s, then %s after %i ms at a distance of %i presses %j',
  (firstLabel, secondLabel, intervalMs, distance, expectedLabels) => {
    const pressedLabels = renderControls();
    tapControl(firstLabel, 0, 0);
    tapControl(secondLabel, intervalMs, distance);
    expect(pressedLabels).toEqual(expectedLabels);
  },
);

test('accepts a press without a touch at any time', () => {
  const pressedLabels = renderControls();
  tapControl('save', 0, 0);
  fireEvent.press(screen.getByLabelText('save'));
  expect(pressedLabels).toEqual(['save', 'save']);
});
