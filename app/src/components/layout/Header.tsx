import {t} from '@lingui/core/macro';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import IconButton from 'src/components/buttons/IconButton';
import AppText from 'src/components/labels/AppText';
import {SPACING} from 'src/constants';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  back?: boolean;
  right?: ReactNode;
}

export default function Header({title, subtitle, back, right}: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, back && styles.withBack]}>
      {back && <IconButton icon="arrow-left" label={t`Back`} onPress={() => navigation.goBack()} />}
      <View style={styles.text}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="quiet" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
  },
  withBack: {paddingLeft: SPACING.xs},
  text: {flex: 1},
});
