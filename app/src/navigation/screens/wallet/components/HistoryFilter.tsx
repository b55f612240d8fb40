import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';

import {Chip, Section} from 'src/components';
import {SPACING} from 'src/constants';
import {type RootState, useAppSelector} from 'src/redux';
import {selectOwnsSite, selectSiteLabel, selectSites} from 'src/redux/sitesSlice';

interface Props {
  /** Undefined for the whole history. */
  siteId: string | undefined;
  onChange: (siteId: string | undefined) => void;
}

/** Archived sites too, since a finished job's costs are the ones that get added up. */
const selectNames = (state: RootState): Record<string, string> =>
  Object.fromEntries(
    selectSites(state)
      .filter(site => selectOwnsSite(state, site.id))
      .map(site => [site.id, selectSiteLabel(state, site)]),
  );

export default function HistoryFilter({siteId, onChange}: Props): ReactElement {
  const sites = Object.entries(useAppSelector(selectNames, shallowEqual));
  return (
    <Section title={t`History`}>
      {sites.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t`Show the history of`}
          contentContainerStyle={styles.chips}>
          <Chip label={t`Everything`} selected={!siteId} onPress={() => onChange(undefined)} />
          {sites.map(([id, name]) => (
            <Chip key={id} label={name} selected={id === siteId} onPress={() => onChange(id)} />
          ))}
        </ScrollView>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm},
});
