export { languageForDevice, type Language } from '@vrelo/core';
