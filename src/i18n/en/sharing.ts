export const sharing = {
  title: 'Location sharing',
  status: {
    off: 'Off',
    asking: 'Waiting for permission',
    permission_missing: 'Off · permission missing',
    nothingSent: 'On · nothing sent yet',
    sentJustNow: 'On · last sent just now',
    sentSecondsAgo: 'On · last sent {{seconds}} s ago',
    sentAt: 'On · last sent {{time}}',
  },
  warning: {
    services_off: {
      title: 'Location services are off',
      help: 'Turn on Location in your phone’s settings so that dispatch can see you.',
    },
    permission_missing: {
      title: 'Allow location all the time',
      help: 'In settings, set Porchlight’s location to “Always” or “Allow all the time”. Then turn this on.',
    },
    stalled: {
      title: 'No location signal',
      help: 'Move outdoors, or check that battery saving is off for Porchlight.',
    },
    foreground_only: {
      title: 'Only while the app is open',
      help: 'Allow location all the time to keep sharing while you navigate.',
    },
    approximate: {
      title: 'Approximate location only',
      help: 'Dispatch sees your area, not your street. Turn on precise location for Porchlight.',
    },
  },
  stalledSince: 'No location since {{time}}',
  stopped: 'Location sharing stopped',
  interruption: {
    permission_revoked:
      'Its permission was removed. Turn it on again in Account.',
    other_phone:
      'It was changed on another phone. Turn it on again in Account.',
    session_ended: 'Your session had ended. Turn it on again in Account.',
  },
  isOn: 'Sharing your location with dispatch',
  isOnWithProblem: 'Location sharing is on',
  details: 'Details',
  turnOff: 'Turn off',
  dismiss: 'Dismiss',
  turnedOff: 'Location sharing is off.',
  turnOffUnsaved:
    'Sharing has stopped, but the phone could not save that. Free up some storage before you close the app.',
  settingsFailed: 'Settings would not open. Open them from your home screen.',
  consent: {
    title: 'Share your location with dispatch?',
    what: {
      title: 'What is sent',
      body: 'Your position, its accuracy and your speed, every 30 seconds or 50 meters, and where you complete each stop.',
    },
    who: {
      title: 'Who sees it',
      body: 'Authorized dispatch staff at {{organization}}, to follow delivery progress. Your trail is deleted after {{days}} days.',
    },
    when: {
      title: 'When',
      body: 'Only while you are signed in and sharing is on, including while the app is in the background.',
    },
    choice: {
      title: 'Your choice',
      body: 'The app works without it. Turn it off in Account at any time.',
    },
    agree: 'Agree',
    decline: 'Not now',
  },
  dayDone: {
    title: 'No more stops today',
    body: 'Dispatch can still see where you are. Turn off location sharing?',
    accept: 'Turn off sharing',
    decline: 'Keep sharing',
  },
  notification: {
    title: 'Sharing your location',
    text: 'Dispatch can see where you are. Turn it off in Account.',
  },
};
