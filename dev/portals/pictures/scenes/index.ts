export type SceneName = string;
export const isSceneName = (name: unknown): name is SceneName => typeof name === 'string';
export const sceneSvg = (name: SceneName, seed: number) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="675"><rect width="1200" height="675" fill="hsl(${(seed + name.length) % 360},60%,50%)"/></svg>`;
