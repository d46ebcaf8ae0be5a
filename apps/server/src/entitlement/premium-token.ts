import { createHmac } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';
const AUDIENCE = 'premium';

/** The subject is a keyed hash of `subscriptionId`, so that a token discloses no receipt. */
export function signPremiumToken(secret: string, subscriptionId: string, expiresAt: Date): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(AUDIENCE)
    .setSubject(createHmac('sha256', secret).update(`subscription:${subscriptionId}`).digest('base64url'))
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(secret));
}

/** Returns the subject of `token`, or null if it is invalid or has expired. */
export function verifyPremiumToken(secret: string, token: string): Promise<string | null> {
  const options = { algorithms: [ALGORITHM], audience: AUDIENCE, requiredClaims: ['exp'] };
  return jwtVerify(token, Buffer.from(secret), options).then(
    ({ payload }) => payload.sub ?? null,
    () => null,
  );
}
