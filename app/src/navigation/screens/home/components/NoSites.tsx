import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {Button, EmptyState, Section} from 'src/components';
import {SCREENS, SPACING} from 'src/constants';
import {useAppNavigation} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectIsLocalMode} from 'src/redux/sessionSlice';

/** An account has no role of its own, so both ways in are offered. */
export default function NoSites(): ReactElement {
  const navigation = useAppNavigation();
  const isLocalMode = useAppSelector(selectIsLocalMode);
  return (
    <>
      <EmptyState
        icon="map-pin"
        title={t`Create your first site`}
        message={t`Running a job? Pin it and set a radius. It is free, and live at once.`}
        action={{title: t`Create site`, onPress: () => navigation.navigate(SCREENS.SITE_FORM)}}
      />
      <Section>
        <EmptyState
          icon="log-in"
          title={t`Walk into a site to join`}
          message={t`It appears here when you arrive.`}>
          {isLocalMode && (
            <Button
              compact
              kind="secondary"
              title={t`Place yourself on a map`}
              onPress={() => navigation.navigate(SCREENS.PRETEND_LOCATION)}
              style={{marginTop: SPACING.sm}}
            />
          )}
        </EmptyState>
      </Section>
    </>
  );
}
