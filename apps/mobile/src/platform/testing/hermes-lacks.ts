// Hermes lacks all of this, while browsers and jest have it, so only a phone would crash.
// Nothing here runs. Once a line is no longer refused, its comment is unused and `npm run check` fails.

// biome-ignore lint/nursery/noJsRestrictedProperties: must be refused
void Intl.PluralRules;
// biome-ignore lint/nursery/noJsRestrictedProperties: must be refused
void Intl.RelativeTimeFormat;
// biome-ignore lint/nursery/noJsRestrictedProperties: must be refused
void Intl.ListFormat;
// biome-ignore lint/nursery/noJsRestrictedProperties: must be refused
void Intl.Locale;
// biome-ignore lint/style/noRestrictedGlobals: must be refused
void crypto;
// biome-ignore lint/nursery/noJsRestrictedProperties: must be refused
void globalThis.crypto;

// @ts-expect-error
void [].toSorted;
// @ts-expect-error
void Object.groupBy;
// @ts-expect-error
void Map.groupBy;
// @ts-expect-error
void Array.fromAsync;
// @ts-expect-error
void new Set().values().map;
