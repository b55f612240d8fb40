import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';
import {type ReactElement, useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {type Pack, billing, buyPack, selectCanBuy} from 'src/billing';
import {AppText, Button, FieldError, Fields, Touchable, showToast} from 'src/components';
import {COLORS, RADII, SPACING} from 'src/constants';
import {tokenCount} from 'src/helpers/tokens';
import {useAction} from 'src/hooks/ui/useAction';
import {useAppSelector} from 'src/redux';

const buyLabel = (tokens: string, price: string): string => t`Buy ${tokens} ${price}`;

export default function Packs(): ReactElement {
  const canBuy = useAppSelector(selectCanBuy);
  const [packs, setPacks] = useState<Pack[] | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    setPacks(null);
    billing.listPacks().then(setPacks, () => setPacks([]));
  }, [canBuy, attempt]);

  const buy = useAction(async (pack: Pack) => {
    const {status} = await buyPack(pack.id);
    const tokens = tokenCount(pack.tokens);
    if (status === 'credited') showToast(t`${tokens} added to your pool`);
    if (status === 'pending') showToast(t`The store is waiting on your payment. Tokens follow it.`);
  });

  function content(): ReactElement {
    if (!canBuy) {
      return (
        <AppText variant="quiet">
          {t`Buying is not available here. Buy in the iPhone app, or ask whoever runs your server to add tokens to your pool.`}
        </AppText>
      );
    }
    if (!packs) return <ActivityIndicator aria-label={t`Loading packs`} color={COLORS.accent} />;
    if (packs.length === 0) {
      return (
        <>
          <FieldError message={t`The store did not list its packs.`} />
          <Button kind="secondary" title={t`Try again`} onPress={() => setAttempt(attempt + 1)} />
        </>
      );
    }
    return (
      <View style={styles.packs}>
        {packs.map(pack => (
          <Touchable
            key={pack.id}
            aria-label={buyLabel(tokenCount(pack.tokens), pack.price)}
            disabled={buy.busy}
            onPress={() => buy.run(pack)}
            style={styles.pack}>
            <AppText variant="heading">{i18n.number(pack.tokens)}</AppText>
            <AppText variant="caption">{t`tokens`}</AppText>
            <AppText variant="label" color={COLORS.accentDeep}>
              {pack.price}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Fields>
      {content()}
      <FieldError message={buy.error} />
    </Fields>
  );
}

const styles = StyleSheet.create({
  packs: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  pack: {
    flex: 1,
    minWidth: 72,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: COLORS.fill,
  },
});
