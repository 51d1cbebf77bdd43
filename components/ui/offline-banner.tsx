import { useCache } from "@/lib/cache/store";
import { OFFLINE, useConnection } from "@/lib/connection";
import { formatsFor } from "@/lib/formats";
import { Box } from "./elements";
import { Icon } from "./icon";
import { Text } from "./text";

export function OfflineBanner() {
  const isOffline = useConnection((connection) => connection.isOffline);
  return isOffline ? <Banner /> : null;
}

function Banner() {
  const refreshedAt = useConnection((connection) => connection.refreshedAt);
  const business = useCache((cache) => cache.business);
  return (
    <Box role="status" className="flex-row flex-wrap items-center justify-center gap-x-2 bg-caution/20 px-3 py-1.5">
      <Icon name="cloud-off" size={16} tone="caution" />
      <Text variant="label" tone="caution">
        {OFFLINE}
      </Text>
      {business && refreshedAt && (
        <Text variant="caption" tone="caution">
          Updated {formatsFor(business.timeZone, business.currency).dayAndTime(refreshedAt)}
        </Text>
      )}
    </Box>
  );
}
