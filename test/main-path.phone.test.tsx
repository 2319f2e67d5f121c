import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

const SLOWLY = { timeout: 60_000 };
const find = (name) => screen.findByRole('button', { name, disabled: false }, SLOWLY);
const tap = async (name) => fireEvent.press(await find(name));

async function type(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label, {}, SLOWLY), text);
}

/** Nothing is laid out in Jest, so the room for the viewfinder is handed over. */
async function layOutStage() {
  const nativeEvent = { layout: { width: 390, height: 500 } };
  await fireEvent(await screen.findByTestId('stage', {}, SLOWLY), 'layout', { nativeEvent });
}

test('the phone app goes from an empty library to an exported photo', async () => {
  await renderRouter('./src/app');
  jest.useRealTimers();
  await tap('New collection');
  await type('Name', 'Spring');
  await tap('Create');
  await tap('Write my own');
  await type('Recipe name', 'Earrings');
  await tap('Save recipe');
  await tap('New batch');
  await type('Product names', 'Moon hoops');
  await tap('Create 1 product');
  await tap('Shoot');
  await layOutStage();
  await tap('Shutter');
  await tap('Compare');
  await tap('Select for view');
  await tap('Prepare listing');
  await tap('Export');
  await tap('Export 1 photo');
  expect(await screen.findByText(/240 × 240 .* limited by source/, {}, SLOWLY)).toBeTruthy();
});
