export { inBothLanguages } from '@vrelo/core';
