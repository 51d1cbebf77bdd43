import type { PagedAnswer } from "@/hooks/use-paged-answer";
import { Button } from "./button";
import { Loading } from "./empty-state";
import { Notice } from "./notice";

interface ListEndProps extends Omit<PagedAnswer<unknown>, "items"> {
  /** What the list holds, in the plural: "transactions". */
  noun: string;
}

/** Closes a paged list, so that one that is cut short never passes for the whole. */
export function ListEnd({ noun, remainder, showMore }: ListEndProps) {
  if (remainder === "none") return null;
  if (remainder === "loading") return <Loading />;
  if (remainder === "more") return <Button label={`Show older ${noun}`} kind="neutral" onPress={showMore} />;
  return (
    <Notice
      tone="caution"
      icon="cloud-off"
      text={`Some ${noun} may be missing here. They load as soon as the server answers.`}
    />
  );
}
