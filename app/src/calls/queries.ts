import type {TransmissionDetail} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {queries} from 'src/apis/queries';

export const {useTransmissionQuery, useLazyTransmissionQuery} = queries.injectEndpoints({
  endpoints: build => ({
    transmission: build.query<TransmissionDetail, string>({
      query: id => () => api('getTransmission', {id}),
      keepUnusedDataFor: 0,
    }),
  }),
});

export function unheardOf({recipients, heardIds}: TransmissionDetail): typeof recipients {
  const heard = new Set(heardIds);
  return recipients.filter(({userId}) => !heard.has(userId));
}
