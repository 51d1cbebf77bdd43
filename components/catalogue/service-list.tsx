import { useState } from "react";

import { Badge } from "@/components/ui/badge";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { List } from "@/components/ui/list";
import { useScrollProps } from "@/components/ui/scroll-props";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Service } from "@/core/records";
import { matcherFor } from "@/core/search";
import type { Priced } from "@/core/totals";
import { useAction } from "@/hooks/use-action";
import { updateRecord } from "@/lib/api/writes";
import { sortedByName } from "@/lib/cache/derived";
import { useCache } from "@/lib/cache/store";
import { showToast } from "@/lib/toast";
import { Figures } from "./figures";
import { nameKey, searchSections, selectSections } from "./sections";
import { ServiceRow } from "./service-row";

const INACTIVE = "inactive";

interface ServiceListProps {
  search: string;
  onEdit: (service: Service, figure?: keyof Priced) => void;
  onAdd: (preset?: { name?: string; categoryId?: string }) => void;
}

export function ServiceList({ search, onEdit, onAdd }: ServiceListProps) {
  const sections = searchSections(useCache(selectSections), search);
  const services = useCache((cache) => cache.services);
  const [collapsed, setCollapsed] = useState([INACTIVE]);
  const isSearching = search.trim() !== "";

  const isOpen = (key: string) => isSearching || !collapsed.includes(key);
  const heading = (key: string) => ({
    isOpen: isOpen(key),
    onToggle: () =>
      setCollapsed(collapsed.includes(key) ? collapsed.filter((other) => other !== key) : [...collapsed, key]),
  });

  const rows = sections.flatMap(({ category: { id, name }, services: own }) => [
    <Heading key={id} title={name} count={own.length} onAdd={() => onAdd({ categoryId: id })} {...heading(id)} />,
    ...(isOpen(id) ? own : []).map((service) => <ServiceRow key={service.id} service={service} onEdit={onEdit} />),
  ]);

  const matches = matcherFor(search);
  const inactive = sortedByName(
    [...services.values()].filter((service) => !service.active && matches(nameKey(service))),
  );
  if (inactive.length > 0) {
    rows.push(
      <Heading key={INACTIVE} title="Deactivated" count={inactive.length} {...heading(INACTIVE)} />,
      ...(isOpen(INACTIVE) ? inactive : []).map((service) => (
        <InactiveRow key={service.id} service={service} onEdit={onEdit} />
      )),
    );
  }

  return (
    <List
      rows={rows}
      {...useScrollProps()}
      empty={
        <EmptyState
          icon={isSearching ? "search-off" : "build"}
          title={isSearching ? "No service matches" : "No services yet"}
          hint={
            isSearching ? undefined : "List what you do, with its price and duration, and quotes add themselves up."
          }
          action={{ label: "Add a service", icon: "add", onPress: () => onAdd({ name: search.trim() }) }}
        />
      }
    />
  );
}

interface HeadingProps {
  title: string;
  count: number;
  isOpen: boolean;
  onToggle: () => void;
  onAdd?: () => void;
}

function Heading({ title, count, isOpen, onToggle, onAdd }: HeadingProps) {
  return (
    <Box className="-mb-1.5 flex-row items-center">
      <Touchable aria-expanded={isOpen} className="flex-1 flex-row items-center gap-1.5" onPress={onToggle}>
        <Icon name={isOpen ? "expand-more" : "chevron-right"} tone="muted" />
        <Text variant="overline" tone="muted" className="shrink">
          {title}
        </Text>
        <Badge label={count} />
      </Touchable>
      {onAdd && <IconButton icon="add" label={`Add to ${title}`} onPress={onAdd} />}
    </Box>
  );
}

function InactiveRow({ service, onEdit }: { service: Service; onEdit: (service: Service) => void }) {
  const { run, isBusy } = useAction();

  async function restore() {
    // Its category is gone, so the form asks for another.
    if (!service.categoryId) return onEdit(service);
    await updateRecord("services", service.id, { active: true });
    showToast(`${service.name} is restored`);
  }

  return (
    <Card edge="muted" className="flex-row items-center gap-2 py-2 pr-2.5">
      <Box className="flex-1">
        <Text variant="row" tone="muted">
          {service.name}
        </Text>
        <Figures of={service} />
      </Box>
      <Button
        label="Restore"
        aria-label={`Restore ${service.name}`}
        kind="outline"
        compact
        busy={isBusy}
        onPress={() => run(restore)}
      />
    </Card>
  );
}
