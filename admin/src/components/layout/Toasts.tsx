import { SECOND } from '@vrelo/core';
import { Toaster, type DefaultToastOptions } from 'react-hot-toast';
import { colourOf } from '../ui/tone';

const OPTIONS: DefaultToastOptions = {
  className: 'border font-medium [overflow-wrap:anywhere]',
  // A toast lies over the page's main button, which has to stay clickable.
  style: { background: colourOf('card'), color: colourOf('ink'), pointerEvents: 'none' },
  success: {
    duration: 4 * SECOND,
    iconTheme: { primary: colourOf('good'), secondary: colourOf('card') },
  },
  error: {
    duration: 8 * SECOND,
    iconTheme: { primary: colourOf('bad'), secondary: colourOf('card') },
  },
};

export function Toasts() {
  return <Toaster position="top-right" toastOptions={OPTIONS} />;
}
