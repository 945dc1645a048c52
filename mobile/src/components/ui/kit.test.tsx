import { fireEvent, render, screen } from '@testing-library/react-native';

import { settle } from '@/testing/render-app';

import { Button, DOUBLE_TAP_MS, Sheet, TapTarget } from '.';
import { TapShield } from './tap-shield';

const press = () => fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX: 100, pageY: 200 } });
const shield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true });
const show = (content) =>
  render(
    <>
      {content}
      <TapShield />
    </>,
  );

test('a double tap runs an action once, and its spot is covered for a moment', async () => {
  const action = jest.fn();
  show(<Button label="Save" onPress={action} />);
  press();
  press();
  expect(action).toHaveBeenCalledTimes(1);
  expect(shield()).toHaveStyle({ left: 68, top: 168, width: 64, height: 64 });

  await settle(DOUBLE_TAP_MS);
  expect(shield()).toBeNull();
  press();
  expect(action).toHaveBeenCalledTimes(2);
});

test('a slow action is not run again while it lasts, and its spot is covered when it ends', async () => {
  const action = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 2000)));
  show(<Button label="Save" onPress={action} />);
  press();
  await settle(1900);
  press();
  expect(action).toHaveBeenCalledTimes(1);
  await settle(200);
  expect(shield()).not.toBeNull();
});

test('a stepper counts every tap', () => {
  const step = jest.fn();
  show(<TapTarget role="button" repeats onPress={step} />);
  press();
  press();
  expect(step).toHaveBeenCalledTimes(2);
});

test.each([false, true])('a fault in a sheet (tall: %s) leaves a way out of it', (tall) => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Faulty = () => {
    throw new Error('Cannot be drawn');
  };
  const onClose = jest.fn();
  show(
    <Sheet open tall={tall} title="Edit" onClose={onClose}>
      <Faulty />
    </Sheet>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(onClose).toHaveBeenCalled();
});
