import {zodResolver} from '@hookform/resolvers/zod';
import {plural, t} from '@lingui/core/macro';
import {useState} from 'react';
import {type UseFormReturn, useForm} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import * as z from 'zod';

import {
  type Circle,
  type Site,
  type SitePatch,
  type SiteType,
  siteInput,
} from '@jobsite/core/protocol';
import {api, errorMessage} from 'src/apis';
import {queries} from 'src/apis/queries';
import {showToast} from 'src/components';
import {typedAmount} from 'src/helpers/tokens';
import {useMoveTokens} from 'src/hooks/tokens/useMoveTokens';
import {useAppDispatch} from 'src/redux';
import {siteReceived} from 'src/redux/sitesSlice';

export const CHANGED = {shouldDirty: true};

const USUAL_RADIUS_M = {main: 200, off: 50};

const pinned = z.number({error: () => t`Place the pin: search, tap the map or use your location`});

const siteForm = siteInput.safeExtend({
  lat: pinned.pipe(siteInput.shape.lat),
  lng: pinned.pipe(siteInput.shape.lng),
  tokens: z
    .string()
    .transform(text => (/^\s*0*\s*$/.test(text) ? undefined : text))
    .pipe(typedAmount.optional()),
});
type Values = z.output<typeof siteForm>;

export interface SiteForm {
  form: UseFormReturn<z.input<typeof siteForm>, unknown, Values>;
  /** Undefined until the wallet has loaded. */
  pool: number | undefined;
  setType: (type: SiteType, parentSiteId?: string) => void;
  submit: () => Promise<void>;
  /** A save that moves or resizes the fence, held until the user has seen who it leaves outside. */
  fenceChange: {
    fence: Circle;
    onConfirm: (withOffSites: boolean) => Promise<void>;
    onCancel: () => void;
  } | null;
}

const defaultsOf = (
  type: SiteType,
  parentSiteId?: string,
): Pick<Site, 'type' | 'radiusM' | 'parentSiteId' | 'offTargets' | 'rememberApprovals'> => ({
  type,
  radiusM: USUAL_RADIUS_M[type],
  parentSiteId: type === 'off' ? (parentSiteId ?? null) : null,
  offTargets: type === 'off' ? 'main' : null,
  rememberApprovals: false,
});

export function useSiteForm(
  {site, parentSiteId}: {site?: Site; parentSiteId?: string},
  onSaved: (site: Site) => void,
): SiteForm {
  const dispatch = useAppDispatch();
  const moveTokens = useMoveTokens();
  const [newId] = useState(() => uuid());
  const [held, setHeld] = useState<Values | null>(null);
  const pool = queries.useWalletQuery().data?.pool;
  const form = useForm({
    resolver: zodResolver(siteForm),
    defaultValues: site
      ? valuesOf(site)
      : {
          name: '',
          approvalRequired: true,
          tokens: '',
          ...defaultsOf(parentSiteId ? 'off' : 'main', parentSiteId),
        },
    // Fields that the user has not touched follow edits made on other devices.
    values: site && valuesOf(site),
    resetOptions: {keepDirtyValues: site !== undefined},
  });
  const {dirtyFields} = form.formState;

  /** Only what the user changed, so that an edit from another device stands too. */
  const changesIn = (fields: Omit<Values, 'tokens'>): SitePatch =>
    Object.fromEntries(
      Object.entries(fields).filter(([field]) => dirtyFields[field as keyof Values]),
    );

  async function save({tokens, ...fields}: Values, withOffSites?: boolean): Promise<void> {
    const saved = await (site
      ? api('updateSite', {id: site.id, body: {...changesIn(fields), withOffSites}})
      : api('createSite', {body: {...fields, newId}}));
    dispatch(siteReceived(saved));
    // The site exists now, so a failed move must not invite saving it again.
    if (tokens) {
      await moveTokens({siteId: saved.id, amount: tokens, to: 'site'}).catch((error: unknown) => {
        const reason = errorMessage(error);
        showToast(t`The site is saved, but check its tokens. ${reason}`);
      });
    }
    setHeld(null);
    onSaved(saved);
  }

  async function onValid(values: Values): Promise<void> {
    const inPool = pool ?? 0;
    if (values.tokens && values.tokens > inPool) {
      const message = plural(inPool, {one: 'Your pool has only #', other: 'Your pool has only #'});
      return form.setError('tokens', {message}, {shouldFocus: true});
    }
    const changesFence =
      site &&
      (values.lat !== site.lat || values.lng !== site.lng || values.radiusM !== site.radiusM);
    return changesFence ? setHeld(values) : save(values);
  }

  return {
    form,
    pool,
    setType(type, parentId) {
      if (type === form.getValues('type')) return;
      form.reset({...form.getValues(), ...defaultsOf(type, parentId)}, {keepDefaultValues: true});
    },
    async submit() {
      // Said before the pin and the name are asked for, since no answer here can mend it.
      if (form.getValues('type') === 'off' && !form.getValues('parentSiteId')) {
        const message = t`An Off Site belongs to a Main Site. Create that first.`;
        return form.setError('parentSiteId', {message});
      }
      await form.handleSubmit(onValid)();
    },
    fenceChange: held && {
      fence: held,
      onConfirm: withOffSites => save(held, withOffSites),
      onCancel: () => setHeld(null),
    },
  };
}

const valuesOf = (site: Site): z.input<typeof siteForm> => ({...siteInput.parse(site), tokens: ''});
