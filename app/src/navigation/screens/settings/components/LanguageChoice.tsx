import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {ChipChoice, Fields} from 'src/components';
import {useAction} from 'src/hooks/ui/useAction';
import {LANGUAGES, LANGUAGE_NAMES, activeLanguage, isLanguage} from 'src/i18n';
import {chooseLanguage, chosenLanguage} from 'src/i18n/language';

export default function LanguageChoice(): ReactElement {
  const choose = useAction(chooseLanguage);
  return (
    <Fields>
      <ChipChoice
        label={t`Language`}
        hideLabel
        options={[
          {value: 'phone', label: t`Automatic`},
          ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
        ]}
        value={chosenLanguage() ?? 'phone'}
        onChange={value => choose.run(isLanguage(value) ? value : null)}
        hint={
          activeLanguage() === 'es'
            ? t`The Spanish is model-translated, and may have mistakes.`
            : undefined
        }
        error={choose.error ?? undefined}
      />
    </Fields>
  );
}
