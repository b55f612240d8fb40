import {NavigationContainer} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {store} from 'src/redux';
import {appOpenChanged} from 'src/redux/phoneSlice';

import RadioCheckScreen from './RadioCheckScreen';

jest.mock('src/socket/openSocket', () => ({openSocket: jest.fn()}));

test('it names location that is switched off, and claims no volume for a quiet iPhone', async () => {
  require('expo-location').gps.switchOff();
  store.dispatch(appOpenChanged(true));
  render(
    <Provider store={store}>
      <NavigationContainer>
        <RadioCheckScreen />
      </NavigationContainer>
    </Provider>,
  );
  expect(await screen.findByText(/^Switched off\./)).toBeTruthy();
  expect(screen.getByText('Test your voice to find out.')).toBeTruthy();
});
