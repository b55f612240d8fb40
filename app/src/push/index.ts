import {warn} from 'src/helpers/warn';
import {store} from 'src/redux';
import {follow} from 'src/redux/follow';
import {startShift} from 'src/shift';
import {radio} from 'src/socket';

import {LocalPushGateway} from './gateway';
import {showNotification, startNotifications} from './notifications';

export type {PushGateway} from './gateway';

const pushGateway = new LocalPushGateway();

export function startPush(): void {
  const register = (): void => {
    const {deviceId} = store.getState().session;
    if (deviceId && radio.state.link === 'online') pushGateway.register(deviceId).catch(warn);
  };
  follow(({push}) => ({pttToken: push.pttToken, pushToken: push.pushToken}), register);
  radio.onEvent(event => (event.type === 'hello' ? register() : pushGateway.receive(event)));

  pushGateway.onMessage(message => void showNotification(message).catch(warn));
  startNotifications(startShift);
}
