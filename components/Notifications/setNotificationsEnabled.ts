import { toast } from '@/components/ui/toast';
import { askPermission } from '@/shared/services/notifications';
import { changeSettings } from '@/shared/stores/settings';

/** Saves `notificationsEnabled`. If it is true and the save succeeds, requests the system permission. */
export async function setNotificationsEnabled(notificationsEnabled: boolean): Promise<void> {
  const saveError = await changeSettings(() => ({ notificationsEnabled }));
  toast.ifUnsaved(saveError);
  if (notificationsEnabled && !saveError) await askPermission();
}
