const encode = (part: object) =>
  Buffer.from(JSON.stringify(part)).toString('base64url');
const idToken = `${encode({})}.${encode({sub: 'dana', iat: 1, exp: 3601})}.`;

export const REFRESH_TOKEN = 'a-refresh-token';

export const driver = {
  id: 'dana',
  orgId: 'lakeside',
  displayName: 'Dana Whitlock',
  email: 'dana@example.com',
  locale: 'en',
  active: true,
};

const organization = {
  id: driver.orgId,
  name: 'Lakeside Medical',
  timeZone: 'America/Chicago',
  dispatchPhone: null,
  features: {translation: false},
  fittingChecklist: [],
};

const REPLIES = {
  '/requestSignInCode': {result: null},
  '/verifySignInCode': {result: {token: 'custom', driver, organization}},
  ':signInWithCustomToken': {
    idToken,
    refreshToken: REFRESH_TOKEN,
    expiresIn: '3600',
  },
  ':lookup': {users: [{localId: driver.id}]},
  ':runQuery': [],
};

/** Canned replies for one driver with no routes. Nothing leaves the test. */
export const network = jest
  .spyOn(globalThis, 'fetch')
  .mockImplementation(async url => {
    const reply = Object.entries(REPLIES).find(([endpoint]) =>
      String(url).includes(endpoint),
    );
    if (!reply) {
      throw new TypeError('Network request failed');
    }
    return Response.json(reply[1]);
  });

/** Firestore's listeners use this, and never hear back. */
class SilentRequest {
  open() {}
  setRequestHeader() {}
  send() {}
  abort() {}
}
Object.assign(globalThis, {XMLHttpRequest: SilentRequest});
