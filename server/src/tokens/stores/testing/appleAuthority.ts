import jsrsasign from 'jsrsasign';
import {X509Certificate, generateKeyPairSync, sign} from 'node:crypto';

import {listen} from '../../../webhooks/testing/listen';

const {KJUR} = jsrsasign;
const SIGALG = 'SHA256withECDSA';
const stamp = days =>
  new Date(Date.now() + days * 86_400_000).toISOString().replace(/[-:T]|\.\d+/g, '');
const marker = oid => ({extname: oid, extn: '0500'});
const AUTHORITY = {extname: 'basicConstraints', cA: true};
let serial = 0;

function issue(name, issuer, ext) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: {type: 'spki', format: 'pem'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
  const pem = new KJUR.asn1.x509.Certificate({
    serial: {int: ++serial},
    issuer: {str: `/CN=${issuer?.name ?? name}`},
    subject: {str: `/CN=${name}`},
    notbefore: stamp(-1).slice(2),
    notafter: stamp(1).slice(2),
    sbjpubkey: publicKey,
    ext,
    sigalg: SIGALG,
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return {name, issuer, pem, privateKey, der: new X509Certificate(pem).raw};
}

function statusOf(certificate, status) {
  const responder = issue('Responder', certificate.issuer, [
    {extname: 'extKeyUsage', array: ['ocspSigning']},
  ]);
  const response = new KJUR.asn1.ocsp.OCSPResponse({
    resstatus: 0,
    restype: 'ocspBasic',
    respid: {name: {str: '/CN=Responder'}},
    prodat: stamp(0),
    array: [
      {
        certid: {issuerCert: certificate.issuer.pem, subjectCert: certificate.pem, alg: 'sha256'},
        status: {status, time: stamp(-1)},
        thisupdate: stamp(-1),
        nextupdate: stamp(1),
      },
    ],
    sigalg: SIGALG,
    reskey: responder.privateKey,
    certs: [responder.pem],
  });
  return Buffer.from(response.tohex(), 'hex');
}

/** A root, an intermediate and leaves with Apple's marker extensions, and their OCSP responder. */
export async function startAppleAuthority() {
  const statuses = new Map<string, Buffer>();
  const ocsp = await listen(({url}) =>
    statuses.has(url) ? {body: statuses.get(url)} : {status: 503},
  );
  const publish = (name, issuer, ext, status) => {
    const access = {extname: 'authorityInfoAccess', array: [{ocsp: `${ocsp.url}/${name}`}]};
    const certificate = issue(name, issuer, [...ext, access]);
    if (status !== 'unreachable') statuses.set(`/${name}`, statusOf(certificate, status));
    return certificate;
  };
  const root = issue('Root', null, [AUTHORITY]);
  const middle = publish('Middle', root, [AUTHORITY, marker('1.2.840.113635.100.6.2.1')], 'good');

  const signer = (status: 'good' | 'revoked' | 'unreachable') => {
    const leaf = publish(status, middle, [marker('1.2.840.113635.100.6.11.1')], status);
    const x5c = [leaf, middle, root].map(({der}) => der.toString('base64'));
    return (payload: object) => {
      const signed = [{alg: 'ES256', x5c}, payload]
        .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
        .join('.');
      const key = {key: leaf.privateKey, dsaEncoding: 'ieee-p1363' as const};
      return `${signed}.${sign('sha256', Buffer.from(signed), key).toString('base64url')}`;
    };
  };
  return {root: root.der, sign: signer('good'), signer, close: ocsp.close};
}
