import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {isKeyed} from '@jobsite/core/radio';
import {selectOnJob} from 'src/calls/selectOnJob';
import {useColumnMargin} from 'src/hooks/ui/useColumnMargin';
import {useAppSelector} from 'src/redux';
import {selectWorkedSiteId} from 'src/redux/phoneSlice';
import {selectTalk} from 'src/redux/radioSlice';

import AnswerLine from './AnswerLine';
import TalkNotices from './TalkNotices';

/** Every sheet leaves this much above it, so that a call neither covers nor moves it. */
export const SHEET_RADIO_HEIGHT = 68;

function OnSite({siteId}: {siteId: string}): ReactElement {
  const {top} = useSafeAreaInsets();
  const marginHorizontal = useColumnMargin();
  const keyed = useAppSelector(state => isKeyed(selectTalk(state)));
  // News of a call made before the sheet opened would only be in its way.
  const [hasTalked, setHasTalked] = useState(false);
  if (keyed && !hasTalked) setHasTalked(true);
  return (
    <View pointerEvents="box-none" style={[styles.bar, {top, marginHorizontal}]}>
      <AnswerLine />
      {hasTalked && <TalkNotices onCallAgain={people => selectOnJob(siteId, people)} />}
    </View>
  );
}

/** The radio above an open sheet, which hides the screen's own. */
export default function SheetRadioBar(): ReactElement | null {
  const siteId = useAppSelector(selectWorkedSiteId);
  return siteId ? <OnSite siteId={siteId} /> : null;
}

const styles = StyleSheet.create({
  bar: {position: 'absolute', left: 0, right: 0},
});
