import {plural} from '@lingui/core/macro';

import {warn} from 'src/helpers/warn';
import {dismissNotification, showNotification} from 'src/push/notifications';
import {follow} from 'src/redux/follow';
import {selectUnseenMissed} from 'src/redux/radioSlice';

import {describeMissedAt} from './wording/incoming';

const id = 'missed_call';

export function notifyOfMissedCalls(): void {
  let posted: string | null = null;
  follow(selectUnseenMissed, missed => {
    const [first] = missed;
    const count = missed.length;
    // The list is fetched again on each connection, and the same news must not buzz twice.
    const news = first ? [first.transmissionId, first.speaker?.id, count].join() : null;
    if (news === posted) return;
    posted = news;
    if (!first) return void dismissNotification(id).catch(warn);
    showNotification({
      id,
      title: plural(count, {one: 'Missed call', other: '# missed calls'}),
      body: describeMissedAt(first),
      onScreenAlready: true,
      opens: {screen: 'SiteMap', siteId: first.siteId},
    }).catch(warn);
  });
}
