import {plural, t} from '@lingui/core/macro';
import {type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';

import type {Circle, Site, SiteMap} from '@jobsite/core/protocol';
import {distanceM} from '@jobsite/core/rules';
import {api, errorMessage} from 'src/apis';
import {queries} from 'src/apis/queries';
import {AppText, Button, FieldError, Fields, ToggleRow} from 'src/components';
import {COLORS} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';
import {useAppSelector} from 'src/redux';
import {selectOffSites} from 'src/redux/sitesSlice';
import {radio} from 'src/socket';

import {leftOutside} from '../helpers/leftOutside';
import {formatDistance, listNames, siteNames} from '../helpers/wording';

const {useCrewPlacesQuery} = queries.injectEndpoints({
  endpoints: build => ({
    crewPlaces: build.query<SiteMap, string>({
      query: id => () => api('getMap', {id}),
      // People walk, so the last answer is of no use to the next question.
      keepUnusedDataFor: 0,
    }),
  }),
});

interface Props {
  site: Site;
  fence: Circle;
  onConfirm: (withOffSites: boolean) => Promise<void>;
  onCancel: () => void;
}

/** A sheet's content: what a move or a resize does to the crew, and the button that makes it. */
export default function FenceChangeReview({site, fence, onConfirm, onCancel}: Props): ReactElement {
  const offSites = useAppSelector(state => selectOffSites(state, site.id));
  const [withOffSites, setWithOffSites] = useState(false);
  const {data: map, error, isFetching, refetch} = useCrewPlacesQuery(site.id);
  const confirm = useAction(() => onConfirm(withOffSites));
  const {outsideNames = [], unknownNames = []} =
    useMemo(
      () => map && leftOutside(map, {site, fence, withOffSites}, radio.serverNow()),
      [map, site, fence, withOffSites],
    ) ?? {};

  const moves = site.lat !== fence.lat || site.lng !== fence.lng;
  const resizes = site.radiusM !== fence.radiusM;
  const distance = formatDistance(distanceM(site, fence));
  const oldRadius = formatDistance(site.radiusM);
  const newRadius = formatDistance(fence.radiusM);
  const outsideCount = outsideNames.length;
  const unknownCount = unknownNames.length;

  return (
    <>
      <Fields>
        <View>
          {moves && <AppText>{t`The fence moves ${distance}.`}</AppText>}
          {resizes && <AppText>{t`The radius goes from ${oldRadius} to ${newRadius}.`}</AppText>}
        </View>
      </Fields>
      {moves && offSites.length > 0 && (
        <ToggleRow
          title={t`Move its Off Sites as far`}
          subtitle={siteNames(offSites)}
          value={withOffSites}
          onChange={setWithOffSites}
        />
      )}
      <Fields>
        {outsideCount > 0 && (
          <View testID="left-outside" role="status">
            <AppText variant="strong" color={COLORS.redText}>
              {plural(outsideCount, {
                one: '# person would be left outside, and off its channel',
                other: '# people would be left outside, and off its channel',
              })}
            </AppText>
            <AppText>{listNames(outsideNames)}</AppText>
          </View>
        )}
        {unknownCount > 0 && (
          <View testID="place-unknown" role="status">
            <AppText variant="strong">
              {plural(unknownCount, {
                one: '# person’s place is not known, so they may be left outside',
                other: '# people’s places are not known, so they may be left outside',
              })}
            </AppText>
            <AppText>{listNames(unknownNames)}</AppText>
          </View>
        )}
        {outsideCount + unknownCount === 0 && !error && (
          <AppText role="status" variant="strong">
            {map ? t`Nobody would be left outside.` : t`Checking where the crew is…`}
          </AppText>
        )}
        <FieldError message={error ? errorMessage(error) : confirm.error} />
        {error ? (
          <Button title={t`Try again`} busy={isFetching} onPress={refetch} />
        ) : (
          <Button
            kind={outsideCount > 0 ? 'danger' : 'primary'}
            title={resizes && !moves ? t`Resize site` : t`Move site`}
            disabled={!map}
            busy={confirm.busy}
            onPress={confirm.run}
          />
        )}
        <Button kind="plain" title={t`Cancel`} onPress={onCancel} />
      </Fields>
    </>
  );
}
