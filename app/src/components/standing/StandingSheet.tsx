import {type ReactElement, useState} from 'react';

import type {NearbySite, Standing} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {Button, ConfirmSheet, FieldError, Fields, IconTile, Row, Sheet} from 'src/components';
import {COLORS, SCREENS} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';
import {useAppNavigation} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectIsLocalMode} from 'src/redux/sessionSlice';
import {endShift, startShift} from 'src/shift';

interface Props {
  standing: Standing;
  title: string;
  onClose: () => void;
}

/** The fences that the user is in: who runs each, and the ways to switch to it or block it. */
export default function StandingSheet({standing, title, onClose}: Props): ReactElement {
  const navigation = useAppNavigation();
  const isLocalMode = useAppSelector(selectIsLocalMode);
  const [blocking, setBlocking] = useState<NearbySite | null>(null);
  const change = useAction(async (step: () => Promise<unknown>) => {
    await step();
    onClose();
  });

  if (blocking) {
    return (
      <ConfirmSheet
        title={`Block ${blocking.name}?`}
        message={`You leave it now and never join it again, so ${blocking.foremanName} cannot see or call you there. You can undo this in Settings.`}
        confirmTitle="Block site"
        onConfirm={() => api('blockSite', {id: blocking.siteId})}
        onClose={onClose}
      />
    );
  }

  function renderSite(site: NearbySite): ReactElement {
    const {siteId, name} = site;
    const active = siteId === standing.activeSiteId;
    const own = site.role === 'foreman';
    return (
      <Row
        key={siteId}
        left={
          <IconTile
            size={40}
            name={active ? 'check' : 'map-pin'}
            ground={active ? COLORS.periwinkle : undefined}
          />
        }
        title={name}
        subtitle={own ? 'You are the foreman' : `Foreman: ${site.foremanName}`}
        accessory={
          <>
            {!active && site.state !== 'rejected' && (
              <Button
                compact
                title="Switch"
                aria-label={`Switch to ${name}`}
                onPress={() => change.run(() => startShift(siteId))}
              />
            )}
            {!own && (
              <Button
                compact
                kind="secondary"
                title="Block"
                aria-label={`Block ${name}`}
                onPress={() => setBlocking(site)}
              />
            )}
          </>
        }
      />
    );
  }

  function placeSelf(): void {
    onClose();
    navigation.navigate(SCREENS.PRETEND_LOCATION);
  }

  return (
    <Sheet flush title={title} onClose={onClose}>
      {standing.sites.map(renderSite)}
      <Fields>
        <FieldError message={change.error} />
        <Button
          kind={standing.onShift ? 'secondary' : 'primary'}
          title={standing.onShift ? 'End shift' : 'Start shift'}
          busy={change.busy}
          onPress={() => change.run(standing.onShift ? endShift : startShift)}
        />
        {isLocalMode && <Button kind="plain" title="Place yourself on a map" onPress={placeSelf} />}
      </Fields>
    </Sheet>
  );
}
