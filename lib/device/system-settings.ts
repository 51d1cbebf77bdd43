import { Linking } from "react-native";

import { showError } from "../toast";

/** This app's page in the phone's settings, where a permission that was denied can be given. */
export const openSystemSettings = (): void => void Linking.openSettings().catch(showError);
