export const common = {
  appName: 'Porchlight',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  save: 'Save',
  retry: 'Retry',
  readOn: 'Read on',
  loading: 'Loading',
  openSettings: 'Open settings',
  today: 'Today',
  yesterday: 'Yesterday',
  saveFailed:
    'Could not save on this phone. Free up some storage and try again.',
  cannotCall:
    'This phone cannot place calls. Dial the number on another phone.',
  cannotNavigate: 'No maps app opened. Install one and try again.',
  tooLong_one: 'Too long by {{count}} character.',
  tooLong_other: 'Too long by {{count}} characters.',
  languages: {en: 'English', es: 'Español'},
  task: {delivery: 'Delivery', fitting: 'Fitting', pickup: 'Pickup'},
  setup: {
    title: 'This build is not set up',
    message:
      'These settings are missing or not valid: {{names}}. Ask whoever built the app to correct them in .env and build it again.',
  },
  tabs: {
    failed: 'Account, {{failed}} not sent',
    messages: 'Messages',
    unread_one: 'Messages, {{count}} unread',
    unread_other: 'Messages, {{count}} unread',
  },
  offline: {
    title: 'Offline.',
    lastSynced: 'Last synced {{time}}.',
    waiting_one: '{{count}} change waiting.',
    waiting_other: '{{count}} changes waiting.',
  },
};
