import { useCallback, useState, type ReactNode } from "react";

import { CategoriesSheet } from "@/components/catalogue/categories-sheet";
import { FigureSheet } from "@/components/catalogue/figure-sheet";
import { PackageList } from "@/components/catalogue/package-list";
import { PackageSheet } from "@/components/catalogue/package-sheet";
import { ServiceList } from "@/components/catalogue/service-list";
import { ServiceSheet } from "@/components/catalogue/service-sheet";
import { Button, IconButton } from "@/components/ui/button";
import { Box } from "@/components/ui/elements";
import { TabHeader } from "@/components/ui/headers";
import { Bar, Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { SearchField } from "@/components/ui/text-field";
import type { Package, Service } from "@/core/records";
import type { Priced } from "@/core/totals";

const KINDS = [
  { value: "service", label: "Services" },
  { value: "package", label: "Packages" },
] as const;

export function ServicesTab() {
  const [kind, setKind] = useState<"service" | "package">("service");
  const [search, setSearch] = useState("");
  const [sheet, setSheet] = useState<ReactNode>();
  const close = useCallback(() => setSheet(undefined), []);

  const addService = (preset?: { name?: string; categoryId?: string }) =>
    setSheet(<ServiceSheet preset={preset} onClose={close} />);
  const editPackage = (bundle?: Package) => setSheet(<PackageSheet bundle={bundle} onClose={close} />);
  const editService = useCallback(
    (service: Service, figure?: keyof Priced) =>
      setSheet(
        figure ? (
          <FigureSheet service={service} figure={figure} onClose={close} />
        ) : (
          <ServiceSheet service={service} onClose={close} />
        ),
      ),
    [close],
  );

  return (
    <Screen kind="tab">
      <TabHeader title="Services">
        <IconButton
          icon="add"
          kind="filled"
          label={`New ${kind}`}
          onPress={kind === "service" ? addService : editPackage}
        />
      </TabHeader>
      <Bar className="gap-2 pb-1">
        <Segmented label="Show" options={KINDS} value={kind} onChange={setKind} />
        <Box className="flex-row flex-wrap justify-end gap-2">
          <SearchField
            label={`Search ${kind}s`}
            placeholder="Search"
            value={search}
            onChange={setSearch}
            className="min-w-[8rem] flex-1"
          />
          {kind === "service" && (
            <Button
              label="Categories"
              kind="neutral"
              icon="low-priority"
              compact
              className="rounded-xl px-3"
              onPress={() => setSheet(<CategoriesSheet onClose={close} />)}
            />
          )}
        </Box>
      </Bar>
      {kind === "service" ? (
        <ServiceList search={search} onEdit={editService} onAdd={addService} />
      ) : (
        <PackageList search={search} onEdit={editPackage} />
      )}
      {sheet}
    </Screen>
  );
}
