import { generateKeyPairSync } from 'node:crypto';
import { createRequire } from 'node:module';
import { SignJWT } from 'jose';

// The certificate library that Apple's own package uses.
const { KJUR } = createRequire(
  createRequire(import.meta.url).resolve('@apple/app-store-server-library'),
)('jsrsasign');

/** The extensions that mark Apple's intermediate and signing certificates. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

function createIdentity(name, extensions, issuer) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signer = issuer ?? { name, privateKey };
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${signer.name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
  return { name, privateKey, certificate: Buffer.from(certificate.getEncodedHex(), 'hex') };
}

/** Creates a certificate chain shaped like Apple's, and a function that signs a payload with it. */
export function createAppStoreSigner() {
  const authority = { extname: 'basicConstraints', cA: true };
  const root = createIdentity('Test root', [authority]);
  const intermediate = createIdentity(
    'Test intermediate',
    [authority, { extname: INTERMEDIATE_OID, extn: '0500' }],
    root,
  );
  const leaf = createIdentity('Test leaf', [{ extname: LEAF_OID, extn: '0500' }], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: root.certificate,
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.parse('2027-01-10T17:00:00Z'), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
