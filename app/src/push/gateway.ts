import {Platform} from 'react-native';

import {type ServerEvent, platform} from '@jobsite/core/protocol';
import type {Cancel} from '@jobsite/core/radio';
import {api} from 'src/apis';
import {warn} from 'src/helpers/warn';
import {store} from 'src/redux';
import {userTold} from 'src/redux/pushSlice';

import {newsOf} from './news';
import type {Notice} from './notice';
import {dismissNotification} from './notifications';

export interface PushGateway {
  /** Stores this device's push-to-talk token and push token on the server. */
  register(deviceId: string): Promise<void>;
  onMessage(handler: (message: Notice) => void): Cancel;
}

/** The gateway with no vendor behind it: the socket feeds it, and so can a test. */
export class LocalPushGateway implements PushGateway {
  private readonly handlers = new Set<(message: Notice) => void>();
  private lastRegistration: Promise<unknown> = Promise.resolve();

  async register(deviceId: string): Promise<void> {
    // In turn, so that an old token never lands last.
    const registration = this.lastRegistration.then(() => {
      const {pttToken, pushToken} = store.getState().push;
      const body = {id: deviceId, platform: platform.parse(Platform.OS), pttToken, pushToken};
      return api('registerDevice', {body});
    });
    this.lastRegistration = registration.catch(() => {});
    await registration;
  }

  onMessage(handler: (message: Notice) => void): Cancel {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  deliver(message: Notice): void {
    for (const handler of this.handlers) handler(message);
  }

  receive(event: ServerEvent): void {
    for (const {notices = [], withdrawnId, told} of newsOf(event, store.getState())) {
      if (told) store.dispatch(userTold(told));
      if (withdrawnId) dismissNotification(withdrawnId).catch(warn);
      for (const notice of notices) this.deliver(notice);
    }
  }
}
