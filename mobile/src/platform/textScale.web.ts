import { create } from 'zustand';

const DEFAULT_ROOT_FONT_SIZE = 16;

// A browser has no event for its text size, so watch a box that is one rem wide.
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position: fixed; width: 1rem; visibility: hidden';
const measure = () => ({ scale: ruler.offsetWidth / DEFAULT_ROOT_FONT_SIZE });

const useRootFont = create(measure);
new ResizeObserver(() => useRootFont.setState(measure())).observe(ruler);

export function useTextScale(): number {
  return useRootFont((font) => font.scale);
}
