import 'expo-router/entry';

import { defineBackgroundTask } from '@/shared/services/backgroundTask';
import { notifier } from '@/shared/services/notifications';
import { rebuildReminders } from '@/shared/services/reminders';
import { runUpkeep } from '@/shared/services/upkeep';

// Wrapped in functions, so that their modules load when the work runs and not at every start.
defineBackgroundTask(() => runUpkeep());
notifier.onBackgroundDelivery(() => rebuildReminders());
