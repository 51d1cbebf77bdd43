export default () => globalThis.server.dispose();
