import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import TalkNotices from 'src/components/calls/TalkNotices';

import {useAimAt} from '../hooks/useAimAt';

/** How the user's transmission is going, at the map's foot, where the thumb does not cover it. */
export default function TalkNotice(): ReactElement {
  return (
    <View pointerEvents="box-none" style={styles.foot}>
      <TalkNotices onCallAgain={useAimAt()} />
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {position: 'absolute', bottom: 0, left: 0, right: 0},
});
