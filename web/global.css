/* Pointer and keyboard states. useDocumentAppearance sets the variables from the theme. */

:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-width: thin;
  scrollbar-color: color-mix(in srgb, var(--text) 25%, transparent) transparent;
}

/* The inner ring keeps the outline visible on a control that is filled with the primary colour. */
:is(a, button, [tabindex='0']):focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--surface);
}

[tabindex='-1']:focus-visible,
[role='row'] a:focus-visible {
  outline: none;
  box-shadow: none;
}

[role='row']:has(a:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

@media (hover: hover) {
  :is(button, nav a, [role='radio'], [role='checkbox'], [role='tab']):not([aria-disabled]):hover,
  [role='row']:has(a):hover {
    background-image: linear-gradient(color-mix(in srgb, var(--primary) 6%, transparent) 0 0);
  }
}
