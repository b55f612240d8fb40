import {t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';

import {Button, Sheet, SheetInput, TextField} from 'src/components';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useAction} from 'src/hooks/ui/useAction';

interface Props {
  pageCount: number;
  onPick: (page: number) => Promise<void>;
}

export default function PageSheet({pageCount, onPick}: Props): ReactElement {
  const {dismiss} = useSheetHost();
  const [text, setText] = useState('');
  const show = useAction(async () => {
    const page = Number(text);
    if (!Number.isInteger(page) || page < 1 || page > pageCount) {
      throw new Error(t`Enter a page from 1 to ${pageCount}.`);
    }
    await onPick(page);
    dismiss();
  });
  return (
    <Sheet title={t`Which page is the site plan?`} onClose={dismiss}>
      <TextField
        as={SheetInput}
        label={t`Page`}
        inputMode="numeric"
        value={text}
        error={show.error ?? undefined}
        onChangeText={setText}
        onSubmitEditing={() => show.run()}
      />
      <Button title={t`Show this page`} busy={show.busy} onPress={show.run} />
    </Sheet>
  );
}
