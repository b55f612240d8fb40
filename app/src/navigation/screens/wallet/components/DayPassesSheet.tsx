import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {queries} from 'src/apis/queries';
import {AppText, PagedList, Row, Sheet} from 'src/components';
import {clockTime} from 'src/helpers/time';

import {useSiteName} from '../useSiteName';

export interface SiteDay {
  siteId: string;
  day: string;
}

/** A day at the site is a plain date, which the phone's own time zone must not shift. */
export const dayName = (day: string): string =>
  i18n.date(day, {weekday: 'short', month: 'short', day: 'numeric', timeZone: 'UTC'});

/** Who used one day's passes at a site. */
export default function DayPassesSheet({
  siteId,
  day,
  onClose,
}: SiteDay & {onClose: () => void}): ReactElement {
  const siteName = useSiteName(siteId);
  const passes = queries.useDayPassesInfiniteQuery({siteId, day});
  return (
    <Sheet
      tall
      flush
      title={t`Day passes`}
      subtitle={`${siteName} · ${dayName(day)}`}
      onClose={onClose}>
      <PagedList
        query={passes}
        renderItem={({workerName, at}) => (
          <Row
            testID="day-pass"
            title={workerName ?? t`Deleted account`}
            right={<AppText variant="quiet">{clockTime(at)}</AppText>}
          />
        )}
      />
    </Sheet>
  );
}
