import { screen } from '@testing-library/react-native';
import { phone } from '../phone/state';
import { kill, launch, openAs } from './app';
import { market } from './market';
import { photo, received, takePhoto } from './steps';
import { control, gone, isDisabled, labelled, press, sees } from './user';

const DENIED = 'The app may not use your camera or photos. Allow it in Settings.';
const NOT_ADDED = 'A photo was not added';

async function newRequest() {
  const people = await market.neighbours();
  await openAs(people.seller);
  await press('New request');
  return people;
}

test('the camera and the gallery may be denied, cancelled or fail, and then work', async () => {
  await newRequest();
  for (const [button, denial] of [
    ['Take photo', 'E_NO_CAMERA_PERMISSION'],
    ['Gallery', 'E_NO_LIBRARY_PERMISSION'],
  ]) {
    phone.picker.outcomes = [denial, 'E_PICKER_CANCELLED'];
    await press(button);
    await sees(DENIED);
    await press('Open Settings');
    await press(button);
    await gone(NOT_ADDED);
  }
  expect(phone.settingsOpened).toBe(2);
  expect(screen.queryByLabelText('Photo 1')).toBeNull();

  phone.picker.outcomes = ['E_FAILED_TO_OPEN_CAMERA', [await photo(), await photo()]];
  await press('Gallery');
  await sees('The camera or gallery did not give a photo.');
  await press('Try again');
  await labelled('Photo 2');
  await gone(NOT_ADDED);
});

test('a failed upload is marked, holds Publish, and is sent again', async () => {
  const { buyer } = await newRequest();
  phone.breaksCalls = /\/api\/photos\//;
  await takePhoto();
  await control('progressbar', { name: 'Sending photo 1' });
  await press(/^Cardboard/, 'checkbox');
  await press('Use my location');
  await press(/^Tomorrow morning/, 'radio');
  await sees('Photo 1 was not sent');
  await isDisabled('Publish');

  phone.breaksCalls = undefined;
  await press('Send photo 1 again');
  await press('Publish');
  await received(buyer, 'listing', { photos: [expect.any(String)] });
});

test('a draft survives the app being killed while the camera is open', async () => {
  await newRequest();
  await press(/^Copper/, 'checkbox');
  await takePhoto();
  await sees('Ready');
  phone.picker.outcomes = ['stays-open'];
  await press('Take photo');
  await kill();

  await launch();
  await press(/Copper/);
  await control('checkbox', { name: /^Copper/, checked: true });
  await labelled('Photo 1');
  await sees('Ready');
});
