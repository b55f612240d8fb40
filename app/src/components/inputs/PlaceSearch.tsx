import {t} from '@lingui/core/macro';
import {skipToken} from '@reduxjs/toolkit/query';
import {type ReactElement, type Ref, useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Keyboard, StyleSheet, type TextInput, View} from 'react-native';

import {LIMITS, type Place} from '@jobsite/core/protocol';
import type {Point} from '@jobsite/core/rules';
import {api, errorMessage} from 'src/apis';
import {queries} from 'src/apis/queries';
import {AppText, Icon, TextField, Touchable} from 'src/components';
import {COLORS, SIZES, SPACING} from 'src/constants';
import {useDebounced} from 'src/hooks/ui/useDebounced';

const TYPING_PAUSE_MS = 250;
const SHOWN = 5;
const LINK = /https?:\/\/|goo\.gl\//i;
/** How the server labels coordinates, a link's pin and a plus code. */
const POINT_LABEL = /^-?[\d.]+, -?[\d.]+$/;

export interface PlaceSearchHandle {
  /** Picks a point that was typed. False, with the reason shown, if the user has yet to choose. */
  settle: () => Promise<boolean>;
  clear: () => void;
}

interface Props {
  /** Results near here come first. */
  near: Point | null;
  onPick: (place: Place) => void;
  ref?: Ref<PlaceSearchHandle>;
}

const pointAmong = ([first]: Place[]): Place | undefined =>
  first && !first.rough && POINT_LABEL.test(first.label) ? first : undefined;

const nothingFound = (typed: string): string =>
  LINK.test(typed)
    ? t`That link does not say where it is. Open it, then copy the coordinates or the plus code.`
    : t`Nothing found. Try the town or postcode, then tap the map.`;

export default function PlaceSearch({near, onPick, ref}: Props): ReactElement {
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [stage, setStage] = useState<'typed' | 'pasted' | 'picked' | 'mustPick'>('typed');
  const limit = LIMITS.placeQueryLength;
  const typed = stage === 'picked' ? '' : text.trim();
  const wanted = typed.length > limit ? '' : typed;
  const q = useDebounced(wanted, TYPING_PAUSE_MS);
  // Rounded, so that a drifting fix does not search again.
  const bias = near && {lat: Number(near.lat.toFixed(1)), lng: Number(near.lng.toFixed(1))};
  const {data, error, isFetching} = queries.usePlacesQuery(q ? {q, ...bias} : skipToken);
  const settled = q === typed && !isFetching;
  const places = wanted && q && !error ? (data?.items.slice(0, SHOWN) ?? []) : [];

  function pick(place: Place): void {
    Keyboard.dismiss();
    setText(place.label);
    setStage('picked');
    onPick(place);
  }

  // Only a paste is known to be whole: "43.6, -11" may be on its way to "-116.2".
  const pasted = stage === 'pasted' && settled && pointAmong(places);
  useEffect(() => {
    if (pasted) pick(pasted);
  });

  useImperativeHandle(ref, () => ({
    clear: () => setText(''),
    async settle() {
      if (!typed) return true;
      const point =
        wanted && pointAmong((await api('searchPlaces', {query: {q: wanted, ...bias}})).items);
      if (point) pick(point);
      else {
        setStage('mustPick');
        input.current?.focus();
      }
      return Boolean(point);
    },
  }));

  function problem(): string | undefined {
    if (!typed) return undefined;
    if (!wanted) return t`Use at most ${limit} characters`;
    if (error) return errorMessage(error);
    return stage === 'mustPick' ? t`Pick a result, or clear the search` : undefined;
  }

  return (
    <View>
      <TextField
        ref={input}
        label={t`Search an address, or paste coordinates`}
        hideLabel
        icon="search"
        placeholder={t`Address, map link or coordinates`}
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={next => {
          setStage(Math.abs(next.length - text.length) === 1 ? 'typed' : 'pasted');
          setText(next);
        }}
        onSubmitEditing={() => settled && places[0] && pick(places[0])}
        error={problem()}
      />
      {places.map(place => (
        <Touchable
          key={`${place.label} ${place.lat} ${place.lng}`}
          aria-label={place.label}
          onPress={() => pick(place)}
          style={styles.result}>
          <Icon name={place.rough ? 'map' : 'map-pin'} size={18} color={COLORS.slate} />
          <AppText style={styles.label}>{place.label}</AppText>
          {place.rough && <AppText variant="caption">{t`Approximate`}</AppText>}
        </Touchable>
      ))}
      {wanted && !error && places.length === 0 ? (
        <AppText role="status" variant="quiet" style={styles.note}>
          {settled ? nothingFound(typed) : t`Searching…`}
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
