import {compile} from 'proxy-addr';

import type {Settings} from '../settings';
import type {Exchange} from './app';

export interface Client {
  address: string;
  isOnTls: boolean;
}

/** Finds who sent a request. Only what a trusted proxy added to a forwarded header is believed. */
export function clientFinder({trustProxy, tls}: Settings): (exchange: Exchange) => Client {
  const isProxy = compile(trustProxy);
  return ({req, env: server}) => {
    const forwarded = (name: string): string[] => req.header(name)?.match(/[^\s,]+/g) ?? [];
    const peer = server.requestIP(req.raw)?.address ?? '';
    const hops = [...forwarded('x-forwarded-for'), peer];
    const scheme = isProxy(peer, 0) ? forwarded('x-forwarded-proto').at(-1) : undefined;
    return {
      address: hops.findLast(hop => !isProxy(hop, 0)) ?? hops[0]!,
      isOnTls: scheme ? scheme === 'https' : tls !== null,
    };
  };
}
