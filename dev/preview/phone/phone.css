/* The phone page: a full-height app, safe-area insets and the system bars. */

:root {
  --inset-top: 54px;
  --inset-bottom: 30px;
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

@media (max-height: 700px) {
  :root {
    --inset-top: 28px;
    --inset-bottom: 20px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no space, and its inputs have no outline. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Focus can scroll a box with hidden overflow, which displaces a bottom sheet. */
[style*='overflow: hidden'] {
  overflow: clip !important;
}

/* The look of an iOS switch. The children are track, thumb and input. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    inset-inline-start: 0;
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    background: #fff !important;
    box-shadow: 0 2px 4px rgb(0 0 0 / 20%) !important;
  }

  &:has(:checked) > :nth-child(2) {
    inset-inline-start: 20px;
  }
}

/* react-native-safe-area-context reads the insets from this probe's padding. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  color: light-dark(#12141f, #f5f6fa);
  pointer-events: none;
}

[data-appearance='light'] .system-bars {
  color-scheme: light;
}

[data-appearance='dark'] .system-bars {
  color-scheme: dark;
}

.status-bar {
  display: flex;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 28px 0 40px;
  font: 16px Inter-SemiBold;
}

.status-bar span {
  display: flex;
  align-items: center;
  gap: 6px;
}

.status-bar [data-time]::before {
  content: attr(data-time);
}

.home-indicator {
  position: absolute;
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentColor;
}
