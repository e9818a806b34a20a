export { notifier } from './notifier';
export { askPermission, checkPermission, usePermissionStore } from './permission';
export { MAX_SCHEDULED, type ScheduledNotice } from './types';
