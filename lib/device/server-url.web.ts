/** The browser build is served by the server that it talks to. */
export const defaultServerUrl: string = location.origin;

export const canChooseServer: boolean = false;
