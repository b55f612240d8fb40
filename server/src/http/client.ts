import {compile} from 'proxy-addr';

import type {Settings} from '../settings';
import type {Exchange} from './app';

interface ClientFinder {
  addressOf(exchange: Exchange): string;
  isOnTls(exchange: Exchange): boolean;
}

const peerOf = ({req, env: server}: Exchange): string => server.requestIP(req.raw)?.address ?? '';

const forwarded = ({req}: Exchange, name: string): string[] =>
  req.header(name)?.match(/[^\s,]+/g) ?? [];

/** Finds who sent a request. Only what a trusted proxy added to a forwarded header is believed. */
export function clientFinder({trustProxy, tls}: Settings): ClientFinder {
  const isProxy = compile(trustProxy);
  return {
    addressOf(exchange) {
      const hops = [...forwarded(exchange, 'x-forwarded-for'), peerOf(exchange)];
      return hops.findLast(hop => !isProxy(hop, 0)) ?? hops[0]!;
    },
    isOnTls(exchange) {
      const scheme = forwarded(exchange, 'x-forwarded-proto').at(-1);
      return scheme && isProxy(peerOf(exchange), 0) ? scheme === 'https' : tls !== null;
    },
  };
}
