import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from '../../app.json';
import {App} from '../../src/App';
import {createPhoneDependencies} from '../../src/native/dependencies';
import {keychainPersistence} from '../../src/native/firebase';
import {createEmulatedBackend} from '../standIns/backend';
import {createPushFake} from '../standIns/push';

const push = createPushFake();
// For the debugger's console: `push.emit({topic: 'routes'})`.
Object.assign(globalThis, {push});

const dependencies = createPhoneDependencies({
  backend: createEmulatedBackend({persistence: keychainPersistence()}),
  push,
});

AppRegistry.registerComponent(name, () => () => (
  <App dependencies={dependencies} />
));
