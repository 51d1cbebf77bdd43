import "./global.css";

import { registerRootComponent } from "expo";

import { Root } from "@/app/root";
import { startCrashReports } from "@/lib/device/crash-reports";

startCrashReports();
registerRootComponent(Root);
