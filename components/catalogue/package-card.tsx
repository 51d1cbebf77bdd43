import { Card } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { listOfNames } from "@/core/names";
import type { Package } from "@/core/records";
import { useCache } from "@/lib/cache/store";
import { Figures } from "./figures";
import { servicesWithIds } from "./sections";

interface PackageCardProps {
  bundle: Package;
  /** Makes it a choice rather than a link. */
  isPicked?: boolean;
  onPress: () => void;
}

export function PackageCard({ bundle, isPicked, onPress }: PackageCardProps) {
  const contents = useCache(({ services }) =>
    listOfNames(servicesWithIds(services, bundle.serviceIds).map(({ name }) => name)),
  );
  const choiceIcon: IconName = isPicked ? "check-circle" : "add-circle-outline";
  const isChoice = isPicked !== undefined;
  return (
    <Card
      edge="brand"
      role={isChoice ? "checkbox" : "button"}
      aria-checked={isPicked}
      className="flex-row items-center gap-3 py-2.5"
      onPress={onPress}
    >
      <Box className="flex-1 gap-0.5">
        <Text variant="row">{bundle.name}</Text>
        <Text variant="detail" tone="muted" numberOfLines={isChoice ? 1 : 3}>
          {contents}
        </Text>
        <Figures of={bundle} />
      </Box>
      <Icon name={isChoice ? choiceIcon : "chevron-right"} size={26} tone={isChoice ? "brand" : "muted"} />
    </Card>
  );
}
