import {provide} from './modules';

/** Values by service. */
export const items = new Map<string, string>();

beforeEach(() => items.clear());

export const keychain = provide('RNKeychainManager', {
  setGenericPasswordForOptions: jest.fn(async ({service}, _user, password) => {
    items.set(service, password);
    return {service};
  }),
  getGenericPasswordForOptions: jest.fn(
    async ({service}) =>
      items.has(service) && {service, password: items.get(service)},
  ),
  resetGenericPasswordForOptions: jest.fn(async ({service}) => {
    items.delete(service);
    return true;
  }),
});
