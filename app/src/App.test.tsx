import {act, configure, fireEvent, render, screen} from '@testing-library/react-native';
import {ImageManipulator} from 'expo-image-manipulator';
import {launchCamera} from 'react-native-image-picker';

import App from './App';
import {answerHttp} from './apis/testing/fakeHttp';
import {store} from './redux';
import {accessChanged} from './redux/locationSlice';
import {aUser} from './testing/records';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn()}));
jest.mock('src/socket/openSocket', () => ({openSocket: jest.fn()}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: jest.fn(),
}));

jest.setTimeout(180_000);

configure({asyncUtilTimeout: 30_000});

async function press(name: string) {
  const button = await screen.findByRole('button', {name});
  await act(async () => void fireEvent.press(button));
}

async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

test("a phone's first run: sign-in, a camera photo, and the location banners", async () => {
  const replies: Record<string, unknown> = {
    'GET /health': {status: 'ok', mode: 'serve', version: '1', demoContact: null},
    'POST /auth/verify': {token: 'token', user: aUser({displayName: ''})},
    'PUT /me/photo': aUser({displayName: '', photoUrl: '/photos/1'}),
    'PATCH /me': aUser({photoUrl: '/photos/1'}),
    'GET /sites': {items: [], next: null},
  };
  const requests = answerHttp(({call}) => [call in replies ? 200 : 204, replies[call]]);
  const picture = {
    width: 3000,
    height: 4000,
    saveAsync: async () => ({uri: 'small', base64: 'SMALL'}),
  };
  const edits = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => picture,
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(edits as never);
  jest
    .mocked(launchCamera)
    .mockResolvedValueOnce({errorCode: 'permission'})
    .mockResolvedValueOnce({assets: [{uri: 'large'}]});

  render(<App />);
  await type('Phone number or e-mail', '(303) 555-0142');
  await press('Send code');
  await type('Code', '481516');

  await press('Take photo');
  await screen.findByText(/Allow the camera/);
  await press('Take photo');
  await screen.findByText('Remove photo');
  expect(edits.crop).toHaveBeenCalledWith({originX: 0, originY: 500, width: 3000, height: 3000});
  await type('Name', ' Dana Ortiz ');
  await press('Continue');

  await screen.findByText('Create your first site');
  expect(screen.queryByText('Place yourself on a map')).toBeNull();
  expect(requests.filter(({call}) => call.includes('/me')).map(({body}) => body)).toEqual([
    {base64: 'SMALL'},
    {displayName: 'Dana Ortiz'},
  ]);

  for (const [permission, precision, warning] of [
    ['denied', 'precise', /cannot auto-join/],
    ['while_open', 'precise', /only while the app is open/],
    ['always', 'approximate', /is approximate/],
  ] as const) {
    act(() => void store.dispatch(accessChanged({permission, precision, canAskAgain: false})));
    expect(screen.getByText(warning)).toBeTruthy();
  }
});
