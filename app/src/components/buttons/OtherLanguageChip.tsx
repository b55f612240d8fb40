import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {showToast} from 'src/components/indicators/toast';
import {COLORS} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';
import {LANGUAGE_NAMES, activeLanguage} from 'src/i18n';
import {chooseLanguage} from 'src/i18n/language';

import Chip from './Chip';

/** For someone who cannot read their way as far as Settings. */
export default function OtherLanguageChip(): ReactElement {
  const other = activeLanguage() === 'en' ? 'es' : 'en';
  const choose = useAction(chooseLanguage, showToast);
  return (
    <Chip
      icon="globe"
      label={LANGUAGE_NAMES[other]}
      onPress={() => choose.run(other)}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: {alignSelf: 'center', backgroundColor: COLORS.white},
});
