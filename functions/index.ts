import {initializeApp} from 'firebase-admin/app';

initializeApp();

export {requestSignInCode, verifySignInCode} from './signIn/callables';
export * from './dispatch/callables';
export * from './triggers';
export {translateMessage} from './translation/callables';
