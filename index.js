import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {createPhoneDependencies} from './src/native/dependencies';
import {connectFirebase} from './src/native/firebase';
import {faultySettings, firebaseProject} from './src/native/settings';
import {SetupNotice} from './src/native/views/SetupNotice';

const faulty = faultySettings();

const root =
  faulty.length > 0 ? (
    <SetupNotice names={faulty} />
  ) : (
    <App
      dependencies={createPhoneDependencies({
        backend: connectFirebase(firebaseProject()),
      })}
    />
  );

AppRegistry.registerComponent(name, () => () => root);
