export const sync = {
  offline_one: 'You are offline. 1 change is saved on this device and will sync when you reconnect.',
  offline_other:
    'You are offline. {{count}} changes are saved on this device and will sync when you reconnect.',
  failed_one: '1 change could not be synced. It is safe on this device.',
  failed_other: '{{count}} changes could not be synced. They are safe on this device.',
  accountFull:
    'Your account is full, so some changes are only on this device. Delete what you no longer need.',
  storageFull: 'This device is out of storage. Free some space to finish syncing.',
  notSynced: 'Not synced · Retry',
  stillFailing: 'Still not synced. The app will keep trying.',
};
