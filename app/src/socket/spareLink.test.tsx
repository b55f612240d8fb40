import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {type RadioState, STOPPED_RADIO} from '@jobsite/core/radio';
import {store} from 'src/redux';
import {radioChanged} from 'src/redux/radioSlice';

import {usePicture, whenLinkIsSpare} from './spareLink';

const TALKING = {phase: 'requesting', target: {targetKind: 'all'}} as const;
const setRadio = (state: Partial<RadioState>) =>
  act(async () => void store.dispatch(radioChanged({...STOPPED_RADIO, ...state})));
const pictureAt = async (url: string) =>
  (
    await renderHook(() => usePicture(url), {
      wrapper: ({children}) => <Provider store={store}>{children}</Provider>,
    })
  ).result;

test('only a new picture waits, and only for a call on a link with little to spare', async () => {
  const [shown, fresh] = [await pictureAt('shown'), await pictureAt('fresh')];
  const urls = () => [shown.current.url, fresh.current.url];
  shown.current.onLoad();
  await setRadio({talk: TALKING});
  expect(urls()).toEqual(['shown', 'fresh']);
  await setRadio({talk: TALKING, signal: 'fair'});
  expect(urls()).toEqual(['shown', null]);
  await setRadio({signal: 'fair'});
  expect(urls()).toEqual(['shown', 'fresh']);
});

test('a download waits for the end of any call, and goes in smaller requests on a weak link', async () => {
  await setRadio({});
  const wideBytes = await whenLinkIsSpare();
  await setRadio({talk: TALKING});
  const onTurn = jest.fn();
  void whenLinkIsSpare().then(onTurn);
  await setRadio({talk: TALKING, signal: 'stalled'});
  expect(onTurn).not.toHaveBeenCalled();
  await setRadio({signal: 'weak'});
  expect(onTurn.mock.lastCall[0]).toBeLessThan(wideBytes);
});
