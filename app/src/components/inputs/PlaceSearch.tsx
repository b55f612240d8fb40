import {skipToken} from '@reduxjs/toolkit/query';
import {type ReactElement, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {LIMITS, type Place} from '@jobsite/core/protocol';
import type {Point} from '@jobsite/core/rules';
import {errorMessage} from 'src/apis';
import {queries} from 'src/apis/queries';
import {AppText, Icon, TextField, Touchable} from 'src/components';
import {COLORS, SIZES, SPACING} from 'src/constants';
import {useDebounced} from 'src/hooks/ui/useDebounced';

const TYPING_PAUSE_MS = 250;
const SHOWN = 5;

interface Props {
  /** Results near here come first. */
  near: Point | null;
  onPick: (place: Place) => void;
}

export default function PlaceSearch({near, onPick}: Props): ReactElement {
  const [text, setText] = useState('');
  const [picked, setPicked] = useState(false);
  const typed = picked ? '' : text.trim();
  const q = useDebounced(typed, TYPING_PAUSE_MS);
  // Rounded, so that a drifting fix does not search again.
  const bias = near && {lat: Number(near.lat.toFixed(1)), lng: Number(near.lng.toFixed(1))};
  const {data, error, isFetching} = queries.usePlacesQuery(q ? {q, ...bias} : skipToken);
  const settled = q === typed && !isFetching;
  const places = typed && q && !error ? (data?.items.slice(0, SHOWN) ?? []) : [];

  function pick(place: Place): void {
    Keyboard.dismiss();
    setText(place.label);
    setPicked(true);
    onPick(place);
  }

  return (
    <View>
      <TextField
        label="Search an address, or paste coordinates"
        hideLabel
        icon="search"
        placeholder="Address, town or coordinates"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.placeQueryLength}
        value={text}
        onChangeText={next => {
          setText(next);
          setPicked(false);
        }}
        onSubmitEditing={() => settled && places[0] && pick(places[0])}
        error={typed && error ? errorMessage(error) : undefined}
      />
      {places.map(place => (
        <Touchable
          key={`${place.label} ${place.lat} ${place.lng}`}
          onPress={() => pick(place)}
          style={styles.result}>
          <Icon name="map-pin" size={18} color={COLORS.slate} />
          <AppText style={styles.label}>{place.label}</AppText>
        </Touchable>
      ))}
      {typed && !error && places.length === 0 ? (
        <AppText role="status" variant="quiet" style={styles.note}>
          {settled ? 'Nothing found. Try the town or postcode, then tap the map.' : 'Searching…'}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    minHeight: SIZES.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.hairline,
  },
  label: {flex: 1},
  note: {paddingTop: SPACING.sm},
});
