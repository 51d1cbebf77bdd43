import { useAction } from "@/hooks/use-action";
import { Button, type ButtonProps } from "./button";
import { confirm } from "./dialog";

interface DeleteButtonProps extends Pick<ButtonProps, "compact" | "icon" | "className"> {
  label?: string;
  /** The question that is asked first. */
  title: string;
  message?: string;
  /** The button that answers yes, if it differs from the label. */
  action?: string;
  onDelete: () => Promise<unknown>;
}

export function DeleteButton({
  label = "Delete",
  title,
  message,
  action = label,
  onDelete,
  ...button
}: DeleteButtonProps) {
  const { run, isBusy } = useAction();
  async function askFirst() {
    if (await confirm({ title, message, action, destructive: true })) await run(onDelete);
  }
  return <Button label={label} kind="danger" busy={isBusy} onPress={askFirst} {...button} />;
}
