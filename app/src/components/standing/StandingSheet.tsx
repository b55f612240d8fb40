import {t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';

import type {NearbySite, Standing} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {Button, ConfirmSheet, FieldError, Fields, Sheet} from 'src/components';
import {SCREENS} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';
import {useAppNavigation} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectWorking} from 'src/redux/phoneSlice';
import {selectIsLocalMode} from 'src/redux/sessionSlice';
import {endShift, startShift} from 'src/shift';

import NearbySiteRow from './NearbySiteRow';

interface Props {
  standing: Standing;
  title: string;
  onClose: () => void;
}

/** The fences that the user is in: who runs each, and the ways to work there or block it. */
export default function StandingSheet({standing, title, onClose}: Props): ReactElement {
  const navigation = useAppNavigation();
  const isLocalMode = useAppSelector(selectIsLocalMode);
  const working = useAppSelector(selectWorking);
  const [blocking, setBlocking] = useState<NearbySite | null>(null);
  const shift = useAction(() => (working ? endShift() : startShift()).then(onClose));
  const mustPick = standing.status === 'must_pick';

  if (blocking) {
    const {siteId: id, name, foremanName} = blocking;
    return (
      <ConfirmSheet
        title={t`Block ${name}?`}
        message={t`You leave this job now and never join it again, so ${foremanName} cannot see or call you there. You can undo this in Settings.`}
        confirmTitle={t`Block site`}
        onConfirm={() => api('blockSite', {id})}
        onClose={onClose}
      />
    );
  }

  function placeSelf(): void {
    onClose();
    navigation.navigate(SCREENS.PRETEND_LOCATION);
  }

  return (
    <Sheet
      flush
      title={title}
      subtitle={
        mustPick ? t`Only the site that you choose hears you and pays for your day.` : undefined
      }
      onClose={onClose}>
      {standing.sites.map(site => (
        <NearbySiteRow
          key={site.siteId}
          site={site}
          active={!mustPick && site.siteId === standing.activeSiteId}
          onBlock={() => setBlocking(site)}
          onDone={onClose}
        />
      ))}
      <Fields>
        <FieldError message={shift.error} />
        {(working || !mustPick) && (
          <Button
            kind={working ? 'secondary' : 'primary'}
            title={working ? t`End shift` : t`Start shift`}
            busy={shift.busy}
            onPress={shift.run}
          />
        )}
        {isLocalMode && (
          <Button kind="plain" title={t`Place yourself on a map`} onPress={placeSelf} />
        )}
      </Fields>
    </Sheet>
  );
}
