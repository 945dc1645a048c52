import { execFileSync } from 'node:child_process';
import { createPrivateKey, sign, X509Certificate } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const base64url = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** A throw-away root, intermediate and leaf with the marks that Apple's library looks for, and their OCSP answers. */
export function makeChain(folder: string, prefix: string, ocspUrl: string) {
  const file = (name: string) => join(folder, `${prefix}-${name}`);
  const openssl = (...args: string[]) => execFileSync('openssl', args, { stdio: 'pipe' });
  const certificate = (name: string) => new X509Certificate(readFileSync(file(`${name}.pem`)));

  function issue(name: string, issuer: string | null, extensions: string[]) {
    const lines = [
      '[req]',
      'distinguished_name=name',
      'x509_extensions=marks',
      '[name]',
      '[marks]',
      ...extensions,
    ];
    writeFileSync(file('config'), lines.join('\n'));
    openssl(
      ...'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2'.split(' '),
      ...(issuer ? ['-CA', file(`${issuer}.pem`), '-CAkey', file(`${issuer}.key`)] : []),
      ...Object.entries({
        '-config': file('config'),
        '-subj': `/CN=${prefix} ${name}`,
        '-keyout': file(`${name}.key`),
        '-out': file(`${name}.pem`),
      }).flat(),
    );
  }

  const checkedAt = (issuer: string) => `authorityInfoAccess=OCSP;URI:${ocspUrl}/${issuer}`;
  issue('root', null, ['basicConstraints=CA:TRUE']);
  issue('middle', 'root', [
    'basicConstraints=CA:TRUE',
    '1.2.840.113635.100.6.2.1=ASN1:NULL',
    checkedAt('root'),
  ]);
  issue('leaf', 'middle', ['1.2.840.113635.100.6.11.1=ASN1:NULL', checkedAt('middle')]);
  for (const [issuer, issued] of [
    ['root', 'middle'],
    ['middle', 'leaf'],
  ]) {
    issue(`${issuer}-responder`, issuer, ['extendedKeyUsage=OCSPSigning']);
    const row = ['V', '491231000000Z', '', certificate(issued).serialNumber, 'unknown', `/CN=${issued}`];
    writeFileSync(file(`${issuer}.index`), `${row.join('\t')}\n`);
  }

  return {
    rootFile: file('root.pem'),
    signed(payload: object) {
      const x5c = ['leaf', 'middle', 'root'].map((name) => certificate(name).raw.toString('base64'));
      const text = `${base64url({ alg: 'ES256', x5c })}.${base64url(payload)}`;
      const key = createPrivateKey(readFileSync(file('leaf.key')));
      return `${text}.${sign('sha256', Buffer.from(text), { key, dsaEncoding: 'ieee-p1363' }).toString('base64url')}`;
    },
    ocspAnswer(issuer: string, request: Buffer) {
      writeFileSync(file('question'), request);
      const options = {
        '-index': file(`${issuer}.index`),
        '-CA': file(`${issuer}.pem`),
        '-rsigner': file(`${issuer}-responder.pem`),
        '-rkey': file(`${issuer}-responder.key`),
        '-reqin': file('question'),
        '-respout': file('answer'),
        '-ndays': '1',
      };
      openssl('ocsp', ...Object.entries(options).flat());
      return readFileSync(file('answer'));
    },
  };
}
