/** Takes away what Node has and a phone's JavaScript engine lacks, so that using it fails here too. */
for (const name of [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}
delete Array.prototype.toSorted;
delete String.prototype.isWellFormed;
delete String.prototype.toWellFormed;
delete Object.groupBy;
delete Map.groupBy;
delete Promise.withResolvers;

globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
