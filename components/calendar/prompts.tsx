import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/button";
import { Box } from "@/components/ui/elements";
import { Notice } from "@/components/ui/notice";
import { Bar } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useCache } from "@/lib/cache/store";
import type { CalendarDay } from "./use-agendas";

/** Shown while the catalogue has nothing that could be booked. */
export function ServicesPrompt() {
  const navigation = useNavigation();
  const hasServices = useCache(({ services }) => [...services.values()].some(({ active }) => active));
  if (hasServices) return null;
  return (
    <Bar className="pb-1.5">
      <Box className="flex-row items-center gap-2 rounded-[14px] border border-brand/25 bg-brand/10 py-1 pl-3 pr-1">
        <Box className="flex-1">
          <Text variant="strong">Add your services first</Text>
          <Text variant="caption" tone="muted">
            They price and time each job.
          </Text>
        </Box>
        <Button
          label="Add services"
          compact
          className="px-3"
          onPress={() => navigation.navigate("Tabs", { screen: "Services" })}
        />
      </Box>
    </Bar>
  );
}

export function NotLoadedNotice({ agendas }: { agendas: CalendarDay[] }) {
  if (agendas.every(({ knowledge }) => knowledge !== "unavailable")) return null;
  return (
    <Bar className="pb-2">
      <Notice
        tone="caution"
        icon="cloud-off"
        text="Some appointments may be missing: these dates load when the server can be reached."
      />
    </Bar>
  );
}
