import { useCallback, useMemo, useState, type ReactNode } from "react";
import { FlatList } from "react-native";

import { Button } from "@/components/ui/button";
import { Box } from "@/components/ui/elements";
import { EmptyState } from "@/components/ui/empty-state";
import { Progress } from "@/components/ui/progress";
import { Bar, ScrollBody } from "@/components/ui/screen";
import { useScrollProps } from "@/components/ui/scroll-props";
import { Text } from "@/components/ui/text";
import { SearchField } from "@/components/ui/text-field";
import { newcomersAmong } from "@/core/contacts";
import { matcherFor, searchKey } from "@/core/search";
import type { ClientInput } from "@/core/schemas/clients";
import { counted } from "@/core/text";
import { useAction } from "@/hooks/use-action";
import { importClients } from "@/lib/api/import-clients";
import { useCache } from "@/lib/cache/store";
import type { DeviceContact } from "@/lib/device/types";
import { memoEach } from "@/lib/memo";
import { showProblem } from "@/lib/toast";
import { ContactRow } from "./contact-row";

const keyOf = memoEach(({ name, phone, email }: ClientInput) => searchKey(name, phone, email));

/** With all of `ids` chosen, or without them if they all were. */
function toggled(chosen: ReadonlySet<string>, ids: readonly string[]): ReadonlySet<string> {
  const next = new Set([...chosen, ...ids]);
  if (next.size === chosen.size) for (const id of ids) next.delete(id);
  return next;
}

interface ContactChooserProps {
  contacts: readonly DeviceContact[];
  /** Stands above the contacts. */
  notice?: ReactNode;
  onImported: (count: number) => void;
}

/** Offers the contacts who are not clients yet. After a failure, those still missing stay listed and chosen. */
export function ContactChooser({ contacts, notice, onImported }: ContactChooserProps) {
  const clients = useCache((cache) => cache.clients);
  const newcomers = useMemo(() => newcomersAmong(contacts, clients.values()), [contacts, clients]);
  const [search, setSearch] = useState("");
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const [progress, setProgress] = useState({ done: 0, total: 0 });
  const { run, isBusy } = useAction();
  const scrollProps = useScrollProps();

  const matches = matcherFor(search);
  const listed = newcomers.filter(({ client }) => matches(keyOf(client)));
  const listedIds = listed.map(({ contact }) => contact.id);
  const chosen = newcomers.filter(({ contact }) => chosenIds.has(contact.id)).map(({ client }) => client);
  const leftOut = contacts.length - newcomers.length;
  const toggle = useCallback((id: string) => setChosenIds((before) => toggled(before, [id])), []);

  async function importChosen() {
    if (chosen.length === 0) return showProblem("Choose at least one contact.");
    onImported(await importClients(chosen, (done) => setProgress({ done, total: chosen.length })));
  }

  if (isBusy) return <Progress label="Importing" {...progress} />;

  if (newcomers.length === 0) {
    const hint =
      leftOut > 0 ? "Everyone in your contacts is a client already." : "No contacts were found on this phone.";
    return (
      <ScrollBody>
        {notice}
        <EmptyState icon="contacts" title="Nobody to import" hint={hint} />
      </ScrollBody>
    );
  }

  return (
    <>
      <Bar>
        <SearchField label="Search contacts" value={search} onChange={setSearch} />
        <Box className="flex-row items-center justify-between gap-2">
          <Text variant="detail" tone="muted" className="shrink">
            {counted(listed.length, "contact")}
            {leftOut > 0 && `, ${leftOut} skipped as known or empty`}
          </Text>
          {listed.length > 0 && (
            <Button
              label={listedIds.every((id) => chosenIds.has(id)) ? "Select none" : "Select all"}
              kind="plain"
              compact
              className="-mr-4"
              onPress={() => setChosenIds(toggled(chosenIds, listedIds))}
            />
          )}
        </Box>
      </Bar>
      <FlatList
        data={listed}
        keyExtractor={({ contact }) => contact.id}
        renderItem={({ item }) => (
          <ContactRow newcomer={item} isChosen={chosenIds.has(item.contact.id)} onToggle={toggle} />
        )}
        windowSize={5}
        {...scrollProps}
        ListHeaderComponent={notice ? <Box className="pb-2">{notice}</Box> : null}
        ListEmptyComponent={
          <EmptyState icon="search-off" title="No contact found" hint="Try another name or number." />
        }
      />
      <Bar className="border-t border-line py-3">
        <Button
          label={chosen.length > 0 ? `Import ${counted(chosen.length, "contact")}` : "Import"}
          onPress={() => run(importChosen)}
        />
      </Bar>
    </>
  );
}
