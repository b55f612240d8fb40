import {t} from '@lingui/core/macro';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import type {Site} from '@jobsite/core/protocol';
import {AppText, Banner, Button, FieldError, Sheet} from 'src/components';
import {SERVER_URL} from 'src/env';
import {useAction} from 'src/hooks/ui/useAction';

import {printPage, shareText} from './handOut';
import {invitation, posterHtml, qrCodeSvg} from './invitation';

const CODE_SIZE = 200;
const LOOPBACK = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:|$)/;

interface Props {
  site: Pick<Site, 'name'>;
  onClose: () => void;
}

/** Hands out the app's address. It is no join code: the fence still decides who joins. */
export default function InviteSheet({site, onClose}: Props): ReactElement {
  const code = useMemo(() => qrCodeSvg(SERVER_URL), []);
  const share = useAction(() => shareText(invitation(site.name, SERVER_URL)));
  const print = useAction(() => printPage(posterHtml(site.name, SERVER_URL)));
  return (
    <Sheet
      title={t`Invite crew`}
      subtitle={t`This opens the app. People still join only by walking on site.`}
      onClose={onClose}>
      <View style={styles.code}>
        <View role="img" aria-label={t`QR code of the app's address`}>
          <SvgXml xml={code} width={CODE_SIZE} height={CODE_SIZE} />
        </View>
        <AppText selectable centred variant="label">
          {SERVER_URL}
        </AppText>
      </View>
      {LOOPBACK.test(SERVER_URL) && (
        <Banner
          message={t`This address opens only on this computer. A crew needs a server that their phones can reach.`}
        />
      )}
      <FieldError message={share.error ?? print.error} />
      <Button icon="share" title={t`Share the link`} onPress={share.run} />
      <Button kind="secondary" icon="printer" title={t`Print a gate poster`} onPress={print.run} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {alignItems: 'center'},
});
