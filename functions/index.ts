import {initializeApp} from 'firebase-admin/app';

initializeApp();

export {requestSignInCode, verifySignInCode} from './signIn/callables';
