import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SignJWT } from 'jose';

// Apple's verifier requires these two object identifiers.
const CERTIFICATES = [
  { name: 'root', extensions: 'basicConstraints=CA:TRUE' },
  {
    name: 'intermediate',
    issuer: 'root',
    extensions: 'basicConstraints=CA:TRUE\n1.2.840.113635.100.6.2.1=ASN1:NULL',
  },
  { name: 'leaf', issuer: 'intermediate', extensions: '1.2.840.113635.100.6.11.1=ASN1:NULL' },
];

/** Generates a chain shaped like the App Store's, and a function that signs a JWS with its leaf. */
export function createCertificateChain({ ocspUrl } = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'lawn-chain-'));
  const runOpenssl = (command) =>
    execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
  const certificates = CERTIFICATES.map(({ name, issuer, extensions }, index) => {
    const ocspExtension = ocspUrl ? `authorityInfoAccess=OCSP;URI:${ocspUrl}` : '';
    writeFileSync(path.join(directory, 'extensions'), `${extensions}\n${ocspExtension}\n`);
    const signer = issuer ? `-CA ${issuer}.pem -CAkey ${issuer}.key` : `-signkey ${name}.key`;
    runOpenssl(`ecparam -name prime256v1 -genkey -noout -out ${name}.key`);
    runOpenssl(`req -new -key ${name}.key -subj /CN=${name} -out request`);
    runOpenssl(
      `x509 -req -in request ${signer} -set_serial ${index + 1} -days 1 -extfile extensions -out ${name}.pem`,
    );
    return new X509Certificate(readFileSync(path.join(directory, `${name}.pem`))).raw;
  });
  const leafKey = createPrivateKey(readFileSync(path.join(directory, 'leaf.key')));
  rmSync(directory, { recursive: true });

  const x5c = certificates.toReversed().map((certificate) => certificate.toString('base64'));
  return {
    rootCertificate: certificates[0],
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leafKey),
  };
}
