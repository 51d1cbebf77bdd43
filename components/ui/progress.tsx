import { Box } from "./elements";
import { Text } from "./text";

export function Progress({ label, done, total }: { label: string; done: number; total: number }) {
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      className="w-full max-w-80 grow justify-center gap-3 self-center px-4"
    >
      <Text variant="strong" figures className="text-center">
        {total > 0 ? `${label}: ${done} of ${total}` : label}
      </Text>
      <Box className="h-1 overflow-hidden rounded-full bg-brand/20">
        <Box className="h-1 bg-brand" style={{ width: `${total > 0 ? (100 * done) / total : 0}%` }} />
      </Box>
    </Box>
  );
}
