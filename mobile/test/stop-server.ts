export default () => globalThis.foldsServer.discard();
