@import "@fontsource-variable/inter/wght.css";
@import "@fontsource-variable/inter/wght-italic.css";

/* The canvas color of the theme, and a focus ring with 3:1 contrast in both color schemes. */
:root {
  --canvas: #f1f4f3;
  --focus-ring: #0f9670;
}

@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0e161a;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  background: var(--canvas);
  font-family: "Inter Variable", system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  text-size-adjust: 100%;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #80909680 transparent;
}

/* Drawn inside the element, because groups and cards clip their overflow. The shadow separates
   the ring from a button of the accent color. */
:focus-visible {
  outline: 2px solid var(--focus-ring);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--canvas);
}

/* A text field gets a thinner ring, because it also matches `:focus-visible` after a click. The
   ring of a search field surrounds its icons too. */
textarea:focus-visible,
input:not([type="range"]):focus-visible,
:has(> [role="searchbox"]:focus-visible) {
  outline: 1px solid var(--focus-ring);
  outline-offset: -1px;
  box-shadow: none;
}

input[role="searchbox"]:focus-visible,
:is(input, textarea)[aria-invalid="true"]:focus-visible {
  outline: none;
}

/* The stack navigator hides a covered screen with `display: none`. A virtualized list in it would
   measure every row as empty and render them all, so the screen keeps its layout instead. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
