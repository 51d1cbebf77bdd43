import Constants from "expo-constants";

const configured: unknown = Constants.expoConfig?.extra?.serverUrl;

export const defaultServerUrl: string = typeof configured === "string" ? configured : "";

export const canChooseServer: boolean = true;
