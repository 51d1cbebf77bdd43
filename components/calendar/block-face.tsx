import { View } from "react-native";

import { useParties } from "@/components/booking/use-parties";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/components/ui/tones";
import { servicesSummary, vehicleName, vehicleWithPlate } from "@/core/names";
import type { Appointment } from "@/core/records";
import { useFormats } from "@/hooks/use-business";
import { spanOf } from "@/lib/cache/derived";

const LINE_HEIGHT = 14;
const TEXT_GROWTH = 1.3;

/** Below these widths a block's text is turned on its side, cut to single words, and given a line a fact. */
const WIDTHS = { sideways: 34, words: 66, facts: 170 };

export const isSideways = (width: number): boolean => width < WIDTHS.sideways;

/** What a block says, the most telling first. */
function useLines(job: Appointment, width: number, room: number): string[] {
  const { times } = useFormats();
  const { clientName, vehicle } = useParties(job);
  const services = servicesSummary(job.items);

  if (width < WIDTHS.words) {
    const firstName = clientName.split(" ")[0] ?? "";
    return vehicle ? [vehicle.model, firstName] : [firstName];
  }
  if (width < WIDTHS.facts) {
    return [vehicle && vehicleName(vehicle), vehicle?.plate, clientName, services].filter((line) => line != null);
  }
  const [first = "", ...others] = [...(vehicle ? [vehicleWithPlate(vehicle)] : []), clientName, services];
  if (room === 1) return [[first, ...others].join(" · ")];
  return room === 2 ? [first, others.join(" · ")] : [first, ...others, times(spanOf(job))];
}

interface BlockFaceProps {
  job: Appointment;
  width: number;
  height: number;
  mark?: { icon: IconName; tone: Tone };
}

/** As much of the vehicle, plate, client and services as fits. */
export function BlockFace({ job, width, height, mark }: BlockFaceProps) {
  const padding = height > 2 * LINE_HEIGHT + 4 ? 2 : 0;
  const room = Math.max(1, Math.floor((height - padding) / LINE_HEIGHT));
  const lines = useLines(job, width, room).slice(0, room);
  const icon = mark && <Icon name={mark.icon} tone={mark.tone} size={Math.min(12, width - 1)} />;

  if (isSideways(width)) {
    const length = height - (mark ? 20 : 6);
    return (
      <View className="items-center pt-px">
        {icon}
        {length >= 22 && width >= 12 && (
          <Text
            variant="tiny"
            numberOfLines={1}
            allowFontScaling={false}
            className="max-w-[2000px] text-[11px] leading-[14px]"
            style={{ width: length, marginTop: (length - LINE_HEIGHT) / 2 + 1, transform: [{ rotate: "90deg" }] }}
          >
            {lines.slice(0, length > 90 ? 2 : 1).join(" · ")}
          </Text>
        )}
      </View>
    );
  }

  const isNarrow = width < WIDTHS.words;
  const markStandsBelow = isNarrow && room > lines.length;
  return (
    <>
      {/* A line that large text pushes past the bottom wraps out of sight, instead of being cut in half. */}
      <View
        className={isNarrow ? "mx-0.5 flex-1 flex-wrap overflow-hidden" : "mx-1 flex-1 flex-wrap overflow-hidden"}
        style={{ paddingTop: padding }}
      >
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="tiny"
            numberOfLines={1}
            maxFontSizeMultiplier={TEXT_GROWTH}
            className={index > 0 ? "w-full font-regular" : mark && !markStandsBelow ? "w-full pr-3" : "w-full"}
          >
            {line}
          </Text>
        ))}
        {markStandsBelow && icon}
      </View>
      {icon && !markStandsBelow && (
        <View className="absolute right-0.5" style={{ top: padding + 1 }}>
          {icon}
        </View>
      )}
    </>
  );
}
