import { Box, Words } from "@/components/ui/elements";
import { Icon, type IconName } from "@/components/ui/icon";
import type { Tone } from "@/components/ui/tones";
import { vehicleName, vehicleWithPlate } from "@/core/names";
import type { Vehicle } from "@/core/records";

const LINE_HEIGHT = 14;
const LETTER_WIDTH = 6.5;
const SMALLEST_TEXT = "text-[10px] leading-[14px]";

/** Below these widths a block's text is turned on its side, cut to single words, and given a line for each fact. */
const WIDTHS = { sideways: 34, words: 64, facts: 190 };

export const isSideways = (width: number): boolean => width < WIDTHS.sideways;

export interface JobFacts {
  vehicle: Vehicle | undefined;
  clientName: string;
  services: string;
  times: string;
}

/** What a block says, the most telling first. Where it has room for them, the services are its second line. */
function linesOf({ vehicle, clientName, services, times }: JobFacts, width: number, room: number): string[] {
  if (width < WIDTHS.words) {
    const firstName = clientName.split(" ")[0] ?? "";
    return vehicle ? [vehicle.model, firstName] : [firstName];
  }
  if (width < WIDTHS.facts) {
    const ifItFits = (text: string) => (text.length * LETTER_WIDTH < width - 10 ? text : undefined);
    const name = vehicle && (ifItFits(vehicleName(vehicle)) ?? vehicle.model);
    const lines = name ? [name, services, clientName, vehicle.plate] : [clientName, services];
    return [...lines, ifItFits(times)].filter((line) => line != null);
  }
  const [first = "", ...others] = vehicle ? [vehicleWithPlate(vehicle), services, clientName] : [clientName, services];
  if (room === 1) return [[first, ...others].join(" · ")];
  return room === 2 ? [first, others.join(" · ")] : [first, ...others, times];
}

const topOf = (height: number) => (height > 2 * LINE_HEIGHT + 4 ? 2 : 0);

const roomIn = (height: number) => Math.max(1, Math.floor((height - topOf(height)) / LINE_HEIGHT));

const sidewaysLength = (height: number, hasMark: boolean) => height - (hasMark ? 19 : 6);

/** As much of the vehicle, services, client and plate as fits. */
export function linesThatFit(facts: JobFacts, width: number, height: number, hasMark: boolean): string[] {
  if (!isSideways(width)) return linesOf(facts, width, roomIn(height)).slice(0, roomIn(height));
  const length = sidewaysLength(height, hasMark);
  return length < 24 || width < 12 ? [] : linesOf(facts, width, 1).slice(0, length > 100 ? 2 : 1);
}

interface BlockFaceProps {
  lines: string[];
  width: number;
  height: number;
  mark: { icon: IconName; tone: Tone } | undefined;
  /** While the job is in the air. Its text is not removed: a browser ends a touch whose element has left the page. */
  isBlank: boolean;
}

/** A week has a hundred of these, so they draw with the bare elements and never merge class names. */
export function BlockFace({ lines, width, height, mark, isBlank }: BlockFaceProps) {
  const ink = isBlank ? "text-transparent" : "text-ink";

  if (isSideways(width)) {
    const length = sidewaysLength(height, mark !== undefined);
    return (
      <>
        {mark && <Icon name={mark.icon} tone={mark.tone} size={Math.min(12, width - 3)} />}
        {lines.length > 0 && (
          <Words
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            className={`max-w-[2000px] font-strong [transform:rotate(90deg)] ${SMALLEST_TEXT} ${ink}`}
            style={{ width: length, marginTop: (length - LINE_HEIGHT) / 2 + 2 }}
          >
            {lines.join(" · ")}
          </Words>
        )}
      </>
    );
  }

  const top = topOf(height);
  const isNarrow = width < WIDTHS.words;
  const size = isNarrow ? `px-0.5 ${SMALLEST_TEXT}` : width < WIDTHS.facts ? "px-1 text-tiny" : "px-1.5 text-tiny";
  const markTop = top + 1 + (isNarrow && roomIn(height) > lines.length ? lines.length * LINE_HEIGHT : 0);
  const spare = isNarrow ? 0 : roomIn(height) - lines.length;
  const serviceRows = spare > 1 ? 3 : spare > 0 ? 2 : 1;
  const firstLine = mark && markTop < LINE_HEIGHT ? "font-strong pr-4" : "font-strong";

  return (
    <>
      {lines.map((line, index) => (
        <Words
          key={index}
          numberOfLines={index === 1 ? serviceRows : 1}
          maxFontSizeMultiplier={isNarrow ? 1 : 1.3}
          className={`w-full ${size} ${ink} ${index === 0 ? firstLine : "font-regular"}`}
          style={index === 0 ? { marginTop: top } : undefined}
        >
          {line}
        </Words>
      ))}
      {mark && (
        <Box className="absolute right-0.5" style={{ top: markTop }}>
          <Icon name={mark.icon} tone={mark.tone} size={12} />
        </Box>
      )}
    </>
  );
}
