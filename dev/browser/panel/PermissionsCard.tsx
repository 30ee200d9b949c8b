import type {ReactElement} from 'react';
import {useSignal} from '../../../src/hooks/useSignal';
import type {Device} from '../../standIns/device';
import type {SettingsChange} from '../../standIns/deviceSettings';
import {Card, Choice} from './parts';

const PERMISSIONS = [
  ['camera', 'Camera'],
  ['location', 'Location'],
  ['backgroundLocation', 'Background location'],
] as const;
const SWITCHES = [
  ['galleryAllowed', 'Gallery'],
  ['locationServices', 'Location services'],
  ['preciseLocation', 'Precise location'],
] as const;

export function PermissionsCard({device}: {device: Device}): ReactElement {
  const {granted, answers, ...settings} = useSignal(device.settings);

  /** On a phone this means leaving the app, which looks at its permissions when it comes back. */
  function changeInSettings(change: SettingsChange): void {
    device.change({...change, visibility: 'background'});
    device.change({visibility: settings.visibility});
  }

  return (
    <Card title="Permissions">
      <p className="muted">
        Allow and Deny take a permission away, and answer its next prompt.
      </p>
      {PERMISSIONS.map(([name, label]) => (
        <Choice<boolean | 'granted'>
          key={name}
          label={label}
          options={{Granted: 'granted', Allow: true, Deny: false}}
          value={granted[name] ? 'granted' : answers[name]}
          onChange={choice =>
            changeInSettings({
              granted: {[name]: choice === 'granted'},
              answers: {[name]: choice !== false},
            })
          }
        />
      ))}
      {SWITCHES.map(([name, label]) => (
        <Choice
          key={name}
          label={label}
          options={{On: true, Off: false}}
          value={settings[name]}
          onChange={on => changeInSettings({[name]: on})}
        />
      ))}
    </Card>
  );
}
