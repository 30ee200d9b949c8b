import {CodedError} from '../../../src/lib/codedError';
import {createOffice} from '../../support/office';
import {createPhone} from '../../support/phone';
import {mailedCode} from '../../support/stack';

test('the mailed code signs in as pasted, even if the network fails halfway', async () => {
  const driver = await (await createOffice()).addDriver();
  const phone = await createPhone();
  const typed = ` ${driver.email.toUpperCase()} `;
  expect(await phone.session.requestCode(typed)).toBeNull();
  const pasted = (await mailedCode(driver.email)).replace(/^.../, ' $& ');
  const restore = phone.intercept((request, send) =>
    request.op === 'signIn'
      ? Promise.reject(new CodedError('auth/network-request-failed', 'Reset'))
      : send(),
  );

  expect(await phone.session.submitCode(typed, pasted)).toEqual({
    reason: 'unreachable',
  });
  restore();
  expect(await phone.session.submitCode(typed, pasted)).toBeNull();

  expect(phone.workspace.profile.get().driver).toEqual(driver);
});

test('each refusal names its cause', async () => {
  const {session, setNetwork} = await createPhone();

  expect(await session.requestCode('dana')).toEqual({reason: 'invalid_email'});
  expect(await session.requestCode('nobody@example.com')).toEqual({
    reason: 'no_account',
  });
  expect(await session.submitCode('nobody@example.com', '12')).toEqual({
    reason: 'invalid_code',
  });
  setNetwork('offline');
  expect(await session.requestCode('nobody@example.com')).toEqual({
    reason: 'unreachable',
  });
});
