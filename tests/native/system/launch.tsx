import './camera';
import './device';
import './disk';
import './firebase';
import './gps';
import './keychain';
import './permissions';
import './settings';
import './sqlite';
import './views';
import {render} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

/** Loads an entry file, and mounts what it registers under the name that the native projects ask for. */
export function launch(loadEntry: () => void) {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  loadEntry();
  expect(register).toHaveBeenCalledWith('Porchlight', expect.any(Function));
  const Root = register.mock.lastCall[1]();
  render(<Root />);
}
