import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {firstName} from '@jobsite/core/map';
import {Banner} from 'src/components';
import MissedCallBanner from 'src/components/calls/MissedCallBanner';
import TalkerLine from 'src/components/calls/TalkerLine';
import LocationBanner from 'src/components/location/LocationBanner';
import StandingLine from 'src/components/standing/StandingLine';
import {selectCircumstances} from 'src/components/standing/circumstances';
import {describeStanding} from 'src/components/standing/describeStanding';
import TokenBanners from 'src/components/tokens/TokenBanners';
import {COLORS} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useConversation} from 'src/hooks/calls/useConversation';
import {type RootState, useAppSelector} from 'src/redux';
import {selectIsReconnecting} from 'src/redux/radioSlice';
import {selectStanding} from 'src/redux/standingSlice';

import {useScene} from '../contexts';
import {useAimAt} from '../hooks/useAimAt';
import {useNearbySpot} from '../hooks/useNearbySpot';
import NoCrewBanner from './NoCrewBanner';
import CallsSheet from './sheets/CallsSheet';

/** Whether the standing line has nothing to say but "On the channel". */
function selectAllIsWell(state: RootState, siteId: string): boolean {
  const standing = selectStanding(state);
  if (!standing) return false;
  return describeStanding(standing, selectCircumstances(state, siteId)).tone === 'good';
}

/** It lies over the standing line so that the map does not jump, unless that line has news. */
function MapTalkerLine(): ReactElement | null {
  const conversation = useConversation();
  const spot = useNearbySpot(conversation?.shown.speaker.id);
  const {site} = useScene();
  const mayCover = useAppSelector(state => conversation && selectAllIsWell(state, site.id));
  const aimAt = useAimAt();
  if (!conversation) return null;

  const caller = conversation.caller?.speaker;
  const name = firstName(caller?.name ?? '');
  const replyLabel = caller?.id === conversation.shown.speaker.id ? t`Reply` : t`Reply to ${name}`;
  return (
    <View style={mayCover && StyleSheet.absoluteFill}>
      <TalkerLine
        conversation={conversation}
        spot={spot}
        replyLabel={caller && replyLabel}
        onPress={caller && (() => aimAt([{userId: caller.id, displayName: caller.name}]))}
      />
    </View>
  );
}

/** Under the title: where the user stands or who is talking, and what needs attention. */
export default function StatusStrip({error}: {error: string | null}): ReactElement {
  const {site, map} = useScene();
  const {present, dismiss} = useSheetHost();
  const aimAt = useAimAt();
  const reconnecting = useAppSelector(selectIsReconnecting);
  return (
    <View style={styles.strip}>
      <View>
        <StandingLine siteId={site.id} />
        <MapTalkerLine />
      </View>
      <MissedCallBanner onReply={aimAt} onOpen={() => present(<CallsSheet onClose={dismiss} />)} />
      {!reconnecting && (
        <>
          {error && <Banner message={t`The map may be out of date. ${error}`} />}
          <TokenBanners sites={map.sites} openSiteId={site.id} />
          <NoCrewBanner />
          <LocationBanner />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {borderBottomWidth: 1, borderColor: COLORS.hairline},
});
