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
  stalledSince:
    'No location since {{time}}. Move outdoors, or check that battery saving is off for Porchlight.',
  warning: {
    services_off:
      'Location services are off on this phone. Turn them on so that dispatch can see you.',
    permission_missing:
      'To share, allow location for Porchlight all the time (“Always”) in your phone’s settings. Then turn this on.',
    stalled:
      'No location yet. Move outdoors, or check that battery saving is off for Porchlight.',
    foreground_only:
      'Sharing only while the app is open. Allow location all the time to share in the background.',
    approximate:
      'Dispatch sees only your approximate area. Turn on precise location for Porchlight.',
  },
  interruption: {
    permission_revoked:
      'Location sharing stopped because its permission was removed.',
    other_phone:
      'Location sharing stopped here because it was changed on another phone.',
    session_ended: 'Location sharing stopped when your session ended.',
  },
  isOn: 'Sharing your location with dispatch',
  turnOff: 'Turn off',
  dismiss: 'Dismiss',
  turnedOff: 'Location sharing is off.',
  turnOffUnsaved:
    'Sharing has stopped, but the phone could not save that. Free some storage before you close the app.',
  settingsFailed: 'Settings would not open. Open them from your home screen.',
  consent: {
    title: 'Share your location with dispatch?',
    what: {
      title: 'What is sent',
      body: 'Your position, its accuracy and your speed, every 30 seconds or 50 meters, and where you complete each stop.',
    },
    who: {
      title: 'Who sees it',
      body: 'Authorized dispatch staff at {{organization}}, to follow delivery progress.',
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
