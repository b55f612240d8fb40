import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {type UseFormReturn, useForm} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import * as z from 'zod';

import {type Site, type SiteType, siteInput} from '@jobsite/core/protocol';
import {api, errorMessage} from 'src/apis';
import {queries} from 'src/apis/queries';
import {showToast} from 'src/components';
import {typedAmount} from 'src/helpers/tokens';
import {useMoveTokens} from 'src/hooks/tokens/useMoveTokens';
import {type ActionState, useAction} from 'src/hooks/ui/useAction';
import {useAppDispatch} from 'src/redux';
import {siteReceived} from 'src/redux/sitesSlice';

const USUAL_RADIUS_M = {main: 200, off: 50};
const NO_PIN = 'Place the pin: search, tap the map or use your location';

const siteForm = siteInput.safeExtend({
  lat: z.number(NO_PIN).pipe(siteInput.shape.lat),
  lng: z.number(NO_PIN).pipe(siteInput.shape.lng),
  tokens: z
    .string()
    .transform(text => (/^\s*0*\s*$/.test(text) ? undefined : text))
    .pipe(typedAmount.optional()),
});

export interface SiteForm {
  form: UseFormReturn<z.input<typeof siteForm>, unknown, z.output<typeof siteForm>>;
  /** Undefined until the wallet has loaded. */
  pool: number | undefined;
  setType: (type: SiteType, parentSiteId?: string) => void;
  save: ActionState<[]>;
}

const defaultsOf = (
  type: SiteType,
  parentSiteId?: string,
): Pick<Site, 'type' | 'radiusM' | 'parentSiteId' | 'offTargets'> => ({
  type,
  radiusM: USUAL_RADIUS_M[type],
  parentSiteId: type === 'off' ? (parentSiteId ?? null) : null,
  offTargets: type === 'off' ? 'main' : null,
});

export function useSiteForm(
  {site, parentSiteId}: {site?: Site; parentSiteId?: string},
  onSaved: (site: Site) => void,
): SiteForm {
  const dispatch = useAppDispatch();
  const moveTokens = useMoveTokens();
  const [newId] = useState(() => uuid());
  const pool = queries.useWalletQuery().data?.pool;
  const form = useForm({
    resolver: zodResolver(siteForm),
    defaultValues: {
      name: '',
      approvalRequired: true,
      tokens: '',
      ...(site ? siteInput.parse(site) : defaultsOf(parentSiteId ? 'off' : 'main', parentSiteId)),
    },
  });

  async function submit({tokens, ...body}: z.output<typeof siteForm>): Promise<void> {
    if (tokens && tokens > (pool ?? 0)) {
      return form.setError('tokens', {message: `Your pool has only ${pool}`}, {shouldFocus: true});
    }
    const saved = await (site
      ? api('updateSite', {id: site.id, body})
      : api('createSite', {body: {...body, newId}}));
    dispatch(siteReceived(saved));
    // The site exists now, so a failed move must not invite saving it again.
    if (tokens) {
      await moveTokens({siteId: saved.id, amount: tokens, to: 'site'}).catch((error: unknown) =>
        showToast(`The site is saved, but check its tokens. ${errorMessage(error)}`),
      );
    }
    onSaved(saved);
  }

  return {
    form,
    pool,
    setType(type, parentId) {
      if (type === form.getValues('type')) return;
      form.reset({...form.getValues(), ...defaultsOf(type, parentId)}, {keepDefaultValues: true});
    },
    save: useAction<[]>(() => form.handleSubmit(submit)()),
  };
}
