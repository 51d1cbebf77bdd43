import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { openSystemSettings } from "@/lib/device/system-settings";
import { askToNotify, useNotifying } from "@/lib/notifications/sync";

const OTHER_DEVICES = "A change made on another device reaches them the next time the app is open on the phone.";

/** Says whether this device will remind the owner, and how to make it. */
export function NotificationNotice() {
  const permission = useNotifying((notifying) => notifying.permission);

  switch (permission) {
    case undefined:
      return null;
    case "granted":
      return <Notice icon="notifications-none" title="Your reminders come on this phone" text={OTHER_DEVICES} />;
    case "unavailable":
      return <Notice icon="notifications-none" title="Your reminders come in the phone app" text={OTHER_DEVICES} />;
    case "askable":
    case "denied":
      return (
        <Notice
          tone="caution"
          icon="notifications-off"
          title="Notifications are off"
          text="This phone can't remind you of appointments until you allow them. Emails to clients are not affected."
        >
          {permission === "askable" ? (
            <Button label="Allow notifications" kind="neutral" onPress={askToNotify} />
          ) : (
            <Button label="Open system settings" kind="neutral" onPress={openSystemSettings} />
          )}
        </Notice>
      );
  }
}
