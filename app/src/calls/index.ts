import {followMicrophoneAccess} from './microphone';
import {notifyOfMissedCalls} from './missedNotice';
import {forgetRemovedPeople} from './removedPeople';
import {followPrivateCalls} from './replyWindow';

/** Starts the parts of calling that work with no screen. */
export function startCalls(): void {
  followMicrophoneAccess();
  followPrivateCalls();
  notifyOfMissedCalls();
  forgetRemovedPeople();
}
