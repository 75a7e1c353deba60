/* Styles of ProgressBar. */

.track {
  height: 8px;
  overflow: hidden;
  border-radius: var(--radius-s);
  background: color-mix(in srgb, var(--color-text-primary) 12%, transparent);
}

.fill {
  min-width: 8px;
  height: 100%;
  border-radius: inherit;
  background: var(--color-accent);
  transition: width 300ms linear;
}

.indeterminate {
  composes: fill;
  width: 20%;
  animation: slide 1.4s ease-in-out infinite;
}

@keyframes slide {
  from {
    translate: -100%;
  }

  to {
    translate: 500%;
  }
}
