// Node provides these APIs and Hermes does not. Removing them makes code that
// depends on one without a polyfill fail here as it would on a phone.
delete global.crypto;
delete global.TextDecoder;
delete global.structuredClone;
delete global.ReadableStream;
delete global.DecompressionStream;
delete global.WebAssembly;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.ListFormat;
delete AbortSignal.prototype.throwIfAborted;
delete AbortSignal.timeout;
