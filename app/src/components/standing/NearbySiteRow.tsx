import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {NearbySite} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {Button, FieldError, IconTile, Row} from 'src/components';
import {COLORS, SPACING} from 'src/constants';
import {listFacts} from 'src/helpers/listFacts';
import {useAction} from 'src/hooks/ui/useAction';
import {useAppSelector} from 'src/redux';
import {selectOwnsSite, selectSiteLabel} from 'src/redux/sitesSlice';
import {pickSite} from 'src/shift';

import {canPick} from './describeStanding';

const TILE = 40;

interface Props {
  site: NearbySite;
  active: boolean;
  onBlock: () => void;
  onDone: () => void;
}

function noteOn({state, paused}: NearbySite): string | null {
  if (state === 'blocked') return t`Blocked`;
  if (state === 'rejected') return t`Not approved today`;
  if (paused) return t`Paused`;
  if (state === 'pending') return t`Waiting for approval`;
  return state === 'offered' ? t`Cannot see you` : null;
}

export default function NearbySiteRow({site, active, onBlock, onDone}: Props): ReactElement {
  const {siteId: id, foremanName} = site;
  const name = useAppSelector(state => selectSiteLabel(state, {id, name: site.name}));
  const owned = useAppSelector(state => selectOwnsSite(state, id));
  const blocked = site.state === 'blocked';
  const choose = useAction(() => (blocked ? api('unblockSite', {id}) : pickSite(id)).then(onDone));
  const runBy = owned ? t`You are the foreman` : t`Foreman: ${foremanName}`;

  return (
    <View testID="nearby-site">
      <Row
        left={
          <IconTile
            size={TILE}
            name={active ? 'check' : blocked ? 'slash' : 'map-pin'}
            ground={active ? COLORS.periwinkle : undefined}
          />
        }
        title={name}
        subtitle={listFacts(runBy, noteOn(site))}
      />
      <View style={styles.buttons}>
        {(blocked || (!active && canPick(site))) && (
          <Button
            compact
            title={blocked ? t`Unblock` : t`Work here`}
            aria-label={blocked ? t`Unblock ${name}` : t`Work here: ${name}`}
            busy={choose.busy}
            onPress={choose.run}
            style={styles.main}
          />
        )}
        {!owned && !blocked && (
          <Button
            compact
            kind="secondary"
            title={t`Block`}
            aria-label={t`Block ${name}`}
            onPress={onBlock}
          />
        )}
        <FieldError message={choose.error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingLeft: SPACING.gutter + TILE + SPACING.md,
    paddingRight: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
  main: {flexGrow: 1},
});
