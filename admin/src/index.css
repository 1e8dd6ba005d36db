@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    color-scheme: light dark;
  }

  /* Keeps a focused row clear of the bar of chosen articles. */
  td * {
    scroll-margin-bottom: 9rem;
  }

  body {
    @apply bg-page text-sm text-ink antialiased;
  }

  body:has(dialog[open]) {
    overflow: hidden;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-accent;
  }
}

@layer components {
  .headline {
    @apply rounded-sm [overflow-wrap:anywhere] hover:text-accent hover:underline;
  }

  .progress {
    @apply block h-1.5 w-36 appearance-none overflow-hidden rounded-full bg-line [&::-moz-progress-bar]:bg-accent [&::-webkit-progress-bar]:bg-line [&::-webkit-progress-value]:bg-accent;
  }

  .control {
    @apply block min-h-11 w-full rounded-lg border border-edge bg-card px-3 py-2 text-ink placeholder:text-muted focus-visible:-outline-offset-1 disabled:opacity-60 aria-[invalid=true]:border-bad aria-[invalid=true]:outline-bad;
  }
}
