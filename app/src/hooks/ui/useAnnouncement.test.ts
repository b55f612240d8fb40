import {renderHook} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {radio} from 'src/socket/radio';

import {useAnnouncement} from './useAnnouncement';

jest.mock('src/socket/radio', () => ({radio: {state: {talk: {phase: 'idle'}}}}));

test('VoiceOver reads each change once, and nothing while the user is on the air', async () => {
  const {rerender} = await renderHook(useAnnouncement, {initialProps: 'Reconnecting'});
  await rerender('Reconnecting');
  await rerender('On the channel');
  radio.state.talk.phase = 'talking';
  await rerender('10 seconds left');

  const {calls} = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  expect(calls.map(([text]) => text)).toEqual(['Reconnecting', 'On the channel']);
});
