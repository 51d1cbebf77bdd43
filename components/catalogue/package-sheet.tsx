import { useState } from "react";

import { Overline } from "@/components/ui/card";
import { DeleteButton } from "@/components/ui/delete-button";
import { Box } from "@/components/ui/elements";
import { List } from "@/components/ui/list";
import { FormSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { SearchField, TextField } from "@/components/ui/text-field";
import { countOf, lineFor, withCount } from "@/core/lines";
import type { Package, Service } from "@/core/records";
import { packageSchema } from "@/core/schemas/catalogue";
import { counted } from "@/core/text";
import { sumOf } from "@/core/totals";
import { useForm, useTarget } from "@/hooks/use-form";
import { deleteRecord, saveRecord } from "@/lib/api/writes";
import { useCache } from "@/lib/cache/store";
import { Figures } from "./figures";
import { searchSections, selectSections, servicesWithIds } from "./sections";
import { ServiceChoice } from "./service-choice";

export function PackageSheet({ bundle, onClose }: { bundle?: Package; onClose: () => void }) {
  const target = useTarget(bundle);
  const form = useForm(packageSchema, { name: bundle?.name ?? "", serviceIds: bundle?.serviceIds ?? [] });
  const [search, setSearch] = useState("");
  const sections = searchSections(useCache(selectSections), search);
  const services = useCache((cache) => cache.services);

  const lines = servicesWithIds(services, form.values.serviceIds).map(lineFor);
  const setCount = (service: Service, count: number) =>
    form.set({ serviceIds: withCount(lines, service, count).map(({ serviceId }) => serviceId) });

  const save = () => form.submit((input) => saveRecord("packages", target, input).then(onClose));

  // What the package held on opening stands first, so that it needn't be hunted down in a long catalogue.
  const held = new Set(target.opened?.serviceIds);
  const groups = [
    {
      key: "held",
      title: "In this package",
      services: sections.flatMap((all) => all.services).filter(({ id }) => held.has(id)),
    },
    ...sections.map(({ category, services: own }) => ({
      key: category.id,
      title: category.name,
      services: own.filter(({ id }) => !held.has(id)),
    })),
  ].filter((group) => group.services.length > 0);

  return (
    <FormSheet
      title={bundle ? "Edit package" : "New package"}
      holdsList
      form={form}
      onSave={save}
      onClose={onClose}
      secondAction={
        bundle && (
          <DeleteButton
            title={`Delete ${bundle.name}?`}
            message="Its services stay in the catalogue, and appointments stay as they are."
            onDelete={() => deleteRecord("packages", bundle.id).then(onClose)}
          />
        )
      }
    >
      <TextField label="Name" placeholder="Such as Winter check" autoFocus={!bundle} {...form.field("name")} />
      <Box className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text tone={form.errors.serviceIds ? "bad" : "muted"}>
          {form.errors.serviceIds ?? counted(lines.length, "service")}
        </Text>
        <Figures of={sumOf(lines)} large testID="package-total" />
      </Box>
      <SearchField label="Search services" value={search} onChange={setSearch} />
      <List
        rows={groups.flatMap(({ key, title, services: own }) => [
          <Overline key={key} className="pt-1">
            {title}
          </Overline>,
          ...own.map((service) => (
            <ServiceChoice key={service.id} service={service} count={countOf(lines, service.id)} onCount={setCount} />
          )),
        ])}
        empty={
          <Text tone="muted">{search ? "No service matches." : "Add services first: a package is made of them."}</Text>
        }
      />
    </FormSheet>
  );
}
